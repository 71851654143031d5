export { findAirline, getAirlineName, searchAirlines } from './airlines';
export {
  findAirport,
  getAirportName,
  getCityName,
  getShortAirportName,
} from './airports';
export { findCountry, getCountryName, searchCountries } from './countries';
export {
  getCountryCurrency,
  getCurrencyName,
  getCurrencyPrecision,
  getCurrencySymbol,
  searchCurrencies,
} from './currencies';
export { searchAirports } from './searchAirports';
export type { Airline, Airport, Country, Currency } from './types';
