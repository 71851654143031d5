export { findAirline, getAirlineName, searchAirlines } from './airlines';
export {
  findAirport,
  getAirportName,
  getCityName,
  getShortAirportName,
} from './airports';
export { getCountryName, searchCountries } from './countries';
export {
  getCountryCurrency,
  getCurrencyName,
  getCurrencyPrecision,
  searchCurrencies,
} from './currencies';
export { searchAirports } from './searchAirports';
