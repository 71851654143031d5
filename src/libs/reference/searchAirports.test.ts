import { getAirports } from './airports';
import { searchAirports } from './searchAirports';

function searchCodes(query: string): string[] {
  return searchAirports(query).map(airport => airport.code);
}

const FIRST_RESULTS_BY_KIND = {
  code: { lhr: 'LHR', ' LHR ': 'LHR', 'London (LGW)': 'LGW' },
  'metro code': { LON: 'LHR', nyc: 'JFK', PAR: 'CDG' },
  city: {
    london: 'LHR',
    dubai: 'DXB',
    jeddah: 'JED',
    jedda: 'JED',
    istanbul: 'IST',
    male: 'MLE',
    abudhabi: 'AUH',
    'al ula': 'ULH',
    'london canada': 'YXU',
    'st petersburg': 'LED',
  },
  'airport name': {
    heathrow: 'LHR',
    'london city': 'LCY',
    'heathrow intl airp': 'LHR',
    'مطار حمد': 'DOH',
  },
  country: {
    maldives: 'MLE',
    المالديف: 'MLE',
    india: 'DEL',
    lebanon: 'BEY',
    uae: 'DXB',
    turkey: 'IST',
    مصر: 'CAI',
  },
  'Arabic spelling': {
    لندن: 'LHR',
    دبي: 'DXB',
    دبى: 'DXB',
    جدة: 'JED',
    جده: 'JED',
    جِدَّة: 'JED',
    إسطنبول: 'IST',
    اسطنبول: 'IST',
    القاهرة: 'CAI',
    قاهره: 'CAI',
    ابوظبي: 'AUH',
    'أبو ظبي': 'AUH',
    'نيو يورك': 'JFK',
    'هونج كونج': 'HKG',
  },
  'accented name': {
    İstanbul: 'IST',
    'sao paulo': 'GRU',
    Zürich: 'ZRH',
    tromso: 'TOS',
  },
  'name with one typo': {
    dubay: 'DXB',
    londn: 'LHR',
    istnabul: 'IST',
    heathroww: 'LHR',
    kasablanca: 'CMN',
    katar: 'DOH',
    'new yrok': 'JFK',
    الرياظ: 'RUH',
  },
  'other name of a city': {
    makkah: 'JED',
    mecca: 'JED',
    مكة: 'JED',
    medina: 'MED',
    bombay: 'BOM',
    münchen: 'MUC',
  },
};

describe('searchAirports', () => {
  describe.each(Object.entries(FIRST_RESULTS_BY_KIND))(
    'by %s',
    (_kind, cases) => {
      it.each(Object.entries(cases))('finds %j as %s', (query, expected) => {
        expect(searchCodes(query)[0]).toBe(expected);
      });
    },
  );

  it('ranks an exact code above a larger airport', () => {
    expect(searchCodes('dub').slice(0, 2)).toEqual(['DUB', 'DXB']);
  });

  it("lists a city's airports from the largest", () => {
    expect(searchCodes('london').slice(0, 3)).toEqual(['LHR', 'LGW', 'STN']);
  });

  it('finds each of the 500 largest airports by its English and Arabic city', () => {
    const missedCities = getAirports()
      .slice(0, 500)
      .flatMap(({ code, city, cityAr }) =>
        [city, cityAr].filter(
          name => name && !searchCodes(name).includes(code),
        ),
      );

    expect(missedCities).toEqual([]);
  });

  it.each(['zzzz', '', '  ', '(.*)', '😀'])('finds nothing for %j', query => {
    expect(searchCodes(query)).toEqual([]);
  });
});
