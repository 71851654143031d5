export { compareAmounts, subtractAmounts } from './amounts';
export { parsePrice, type ParsedPrice } from './parsePrice';
