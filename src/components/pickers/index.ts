export { AirportField } from './AirportField';
export { AirportFilterChip } from './AirportFilterChip';
export { CountryField } from './CountryField';
export { CurrencyField } from './CurrencyField';
export { DateField } from './DateField';
export { OptionFilterChip } from './OptionFilterChip';
export { StarsField } from './StarsField';
export { TimeField } from './TimeField';
