export { AirportField } from './AirportField';
export { AirportFilterChip } from './AirportFilterChip';
export { AirportPicker } from './AirportPicker';
export { CountryField } from './CountryField';
export { CurrencyField } from './CurrencyField';
export { OptionFilterChip } from './OptionFilterChip';
export { StarsField } from './StarsField';
