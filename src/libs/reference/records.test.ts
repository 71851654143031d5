import {
  getAirlineName,
  getCityName,
  getCountryCurrency,
  getShortAirportName,
  searchAirlines,
  searchCountries,
  searchCurrencies,
} from '.';

describe('localized names', () => {
  it('names a city in Arabic', () => {
    expect(getCityName('DXB', 'ar')).toBe('دبي');
  });

  it('falls back to English where the data has no Arabic name', () => {
    expect(getAirlineName('2E', 'ar')).toBe('Smokey Bay Air');
  });

  it('shows an unknown airline code as typed', () => {
    expect(getAirlineName('0Q', 'en')).toBe('0Q');
  });

  it.each([
    ['LHR', 'Heathrow'],
    ['JED', 'King Abdulaziz International'],
    ['IST', ''],
  ])('shortens the name of %s to %s', (code, expected) => {
    expect(getShortAirportName(code, 'en')).toBe(expected);
  });
});

describe('record search', () => {
  it.each([
    ['ek', 'EK'],
    ['qatar', 'QR'],
    ['القطرية', 'QR'],
    ['british air', 'BA'],
  ])('finds the airline %j as %s', (query, expected) => {
    expect(searchAirlines(query, 'en')[0]?.code).toBe(expected);
  });

  it.each([
    ['uk', 'GB'],
    ['SAU', 'SA'],
    ['الامارات', 'AE'],
    ['guinea', 'GN'],
  ])('finds the country %j as %s', (query, expected) => {
    expect(searchCountries(query, 'en')[0]?.code).toBe(expected);
  });

  it('finds a currency by its name', () => {
    expect(searchCurrencies('kuwaiti', 'en')[0]?.code).toBe('KWD');
  });

  it('lists every country for an empty query', () => {
    expect(searchCountries('', 'ar')).toHaveLength(250);
  });
});

describe('getCountryCurrency', () => {
  it.each([
    ['KW', 'KWD'],
    ['AQ', 'USD'],
    [undefined, 'USD'],
  ])('maps %s to %s', (country, expected) => {
    expect(getCountryCurrency(country)).toBe(expected);
  });
});
