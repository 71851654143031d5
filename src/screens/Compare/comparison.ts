import type { IconName } from '../../components/ui';
import type { ColorName } from '../../libs/theme';

export interface CellLine {
  text: string;
  emphasis: 'price' | 'previousPrice' | 'primary' | 'secondary' | 'body';
  icon?: IconName;
  iconColor?: ColorName;
}

export interface ComparisonCell {
  offerId: string;
  agencyName: string;
  lines: CellLine[];
  isBest: boolean;
}

export interface ComparisonRow {
  title: string;
  cells: ComparisonCell[];
}

export function hasDifferences(row: ComparisonRow): boolean {
  return new Set(row.cells.map(cell => JSON.stringify(cell.lines))).size > 1;
}
