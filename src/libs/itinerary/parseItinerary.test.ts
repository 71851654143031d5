import samples from './itineraries.fixture.json';
import { parseItinerary } from './parseItinerary';

const REFERENCE_DATE = '2027-01-09';
const LINE = '  2  EK 002 Y 12MAR 5 LHRDXB HK2       3  1340 0040+1 388 E 0 M';
const SEGMENT = {
  airline: 'EK',
  flightNo: '2',
  from: 'LHR',
  to: 'DXB',
  departAt: '2027-03-12T13:40',
  arriveAt: '2027-03-13T00:40',
};

function parseLines(...lines: string[]) {
  return parseItinerary(lines.join('\n'), REFERENCE_DATE);
}

describe('parseItinerary', () => {
  // The samples' expected values are model-labelled.
  it.each(samples)('reads $system: $description', sample => {
    expect(parseItinerary(sample.text, sample.referenceDate)).toEqual({
      segments: sample.expectedSegments,
      unparsedLines: [],
    });
  });

  it.each([
    ['lower case', LINE.toLowerCase()],
    ['CRLF', `\r\n${LINE}\r\n`],
    ['non-breaking spaces', LINE.replaceAll(' ', '\u00a0')],
    ['tabs', LINE.replace(/ +/g, '\t')],
    ['direction marks', `\ufeff\u202a${LINE}\u202c`],
    ['an email quote mark', `> ${LINE}`],
    ['Arabic-Indic digits', LINE.replace('1340', '١٣٤٠')],
    [
      'a check-in time and a terminal',
      '1 EK 2 Y 12MAR 5 LHRDXB HK2 1240 3 1340 0040+1',
    ],
    ['no line number, class or status', 'EK2 12MAR LHR DXB 13:40 00:40 +1'],
    ["Sabre's change-of-day sign", '1 EK 2Y 12MAR F LHRDXB SS2 140P 1240A¥1'],
  ])('accepts %s', (_description, text) => {
    expect(parseLines(text)).toEqual({
      segments: [SEGMENT],
      unparsedLines: [],
    });
  });

  it('ignores the booking text around the segments', () => {
    const actual = parseLines(
      'RP/LONU12100/LONU12100            AA/SU   9JAN27/1015Z   K7M4QX',
      '  1.HADDAD/LAYLA MS   2.HADDAD/OMAR MR',
      LINE,
      '  4  ARNK',
      '  5 AP 020 7946 0000 LONDON EC2',
      '  6 TK TL12JAN/LONU12100',
      '  7 SSR DOCS EK HK1 P/GBR/123456789/GBR/12MAR80/F/01JAN30',
      '  8 FA PAX 176-1234567890/ETEK/GBP618.00/09JAN27',
    );

    expect(actual).toEqual({ segments: [SEGMENT], unparsedLines: [] });
  });

  it.each([
    ['a date that does not exist', '1 EK 2 Y 31FEB 5 LHRDXB HK2 1340 2340'],
    ['an unknown month', '1 EK 2 Y 12MRZ 5 LHRDXB HK2 1340 2340'],
    ['an hour out of range', '1 EK 2 Y 12MAR 5 LHRDXB HK2 2540 2340'],
    ['a minute out of range', '1 EK 2 Y 12MAR 5 LHRDXB HK2 1375 2340'],
    ['a 12-hour time out of range', '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340P 1140P'],
    ['one time', '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340'],
    ['a time without its period', '1 EK 2 Y 12MAR 5 LHRDXB HK2 140P 1140'],
    [
      'a hyphen that may be a range or a day marker',
      '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340-2340',
    ],
    ['a day offset out of range', '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340 0040 +7'],
    [
      'an arrival weeks after departure',
      '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340 0040 13APR',
    ],
    ['a truncated airport code', '1 EK 2 Y 12MAR 5 LHRDX HK2 1340 2340'],
    ['a spaced range', '1 EK 2 Y 12MAR 5 LHRDXB HK2 13:40 - 23:40'],
    [
      'a third time that is no check-in',
      '1 EK 2 Y 12MAR 5 LHRDXB HK2 1340 2340 0600',
    ],
    ['a cancelled status', '1 EK 2 Y 12MAR 5 LHRDXB HX2 1340 2340'],
    ['an unconfirmed status', '1 EK 2Y 12MAR F LHRDXB*UC2 140P 1140P'],
    ['an open segment', '1 EK OPEN Y 19MAR DXBLHR'],
  ])('names a line with %s', (_description, line) => {
    expect(parseLines(LINE, line)).toEqual({
      segments: [SEGMENT],
      unparsedLines: [line],
    });
  });

  it.each([
    ['1200M 600A', '2027-03-12T00:00'],
    ['1205A 600A', '2027-03-12T00:05'],
    ['1205P 600P', '2027-03-12T12:05'],
    ['2400 0600+1', '2027-03-13T00:00'],
  ])('reads the departure of %s', (times, expected) => {
    const { segments } = parseLines(`1 EK 2Y 12MAR F LHRDXB SS2 ${times}`);

    expect(segments[0]?.departAt).toBe(expected);
  });

  it.each([
    [
      'a date before the reference date in the next year',
      ['05JAN'],
      '2028-01-05',
    ],
    [
      'a January return after a December departure',
      ['20DEC', '15JAN'],
      '2028-01-15',
    ],
    ['lines out of order in one year', ['19MAR', '12MAR'], '2027-03-12'],
    ['29 February in the leap year', ['29FEB'], '2028-02-29'],
    ['a stated year', ['12MAR28'], '2028-03-12'],
  ])('dates %s', (_description, dates, expected) => {
    const { segments } = parseLines(
      ...dates.map(date => LINE.replace('12MAR', date)),
    );

    expect(segments.at(-1)?.departAt).toBe(`${expected}T13:40`);
  });

  it('dates an arrival on 1 January in the year after its departure', () => {
    const { segments } = parseLines(
      '1 EK 2Y 31DEC F LHRDXB SS2 1340 0040 01JAN J',
    );

    expect(segments[0]?.arriveAt).toBe('2028-01-01T00:40');
  });
});
