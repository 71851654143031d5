import type { operations } from './api.generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The query parameters of a list operation, without pagination. */
export type ListFilters<OperationId extends keyof operations> = Omit<
  NonNullable<operations[OperationId]['parameters']['query']>,
  'cursor'
>;
