import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '../../components/offers';
import { Text, type TextProps } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { CellLine, ComparisonCell } from './comparison';

const TEXT_PROPS: Record<CellLine['emphasis'], TextProps> = {
  price: { variant: 'title', weight: 'bold', isTabular: true },
  previousPrice: {
    color: 'textMuted',
    style: { textDecorationLine: 'line-through' },
  },
  primary: { weight: 'semibold' },
  secondary: { color: 'textMuted' },
  body: { color: 'text' },
};

export function TableCell({ cell }: { cell: ComparisonCell }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('compare');
  const { joinList } = useFormatters();
  const label = joinList([
    cell.agencyName,
    ...cell.lines.map(line => line.text),
    cell.isBest && t('best'),
  ]);

  return (
    <View
      accessible
      aria-label={label}
      style={[styles.cell, cell.isBest && styles.best]}
    >
      {cell.lines.map(({ text, emphasis, icon, iconColor }, index) =>
        icon ? (
          <IconLine key={index} icon={icon} iconColor={iconColor} text={text} />
        ) : (
          <Text
            key={index}
            variant="footnote"
            color={cell.isBest ? 'success' : 'text'}
            {...TEXT_PROPS[emphasis]}
          >
            {text}
          </Text>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
  },
  best: { backgroundColor: colors.successTint },
}));
