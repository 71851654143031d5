import moment, { type Moment } from 'moment';
import samples from './itineraries.fixture.json';
import { parseItinerary } from './parseItinerary';

const REFERENCE_DATE = '2027-01-09';
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
const SEEDS = [1, 20270109, 987654321];
const INPUT_COUNT = 300;
const FRAGMENTS = [
  ...'0123456789APNM#*+-./: \t\r\n\u00a0\u0000٣ß😀',
  '29FEB',
  '2400',
  'HK1',
  '\ud800',
];

/** Returns the Park–Miller generator for `seed`, as a function from a bound to an integer below it. */
function createRandom(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

function generateMutatedSamples(seed: number): string[] {
  const getRandomInteger = createRandom(seed);
  return Array.from({ length: INPUT_COUNT }, () => {
    let text = samples[getRandomInteger(samples.length)]?.text ?? '';
    for (let editCount = 1 + getRandomInteger(6); editCount > 0; editCount--) {
      const index = getRandomInteger(text.length);
      text =
        text.slice(0, index) +
        FRAGMENTS[getRandomInteger(FRAGMENTS.length)] +
        text.slice(index + getRandomInteger(3));
    }
    return text;
  });
}

describe.each(SEEDS)('parseItinerary on mutated samples, seed %i', seed => {
  const inputs = generateMutatedSamples(seed);

  it('returns only times that exist', () => {
    const invalidTimes = inputs
      .flatMap(text => parseItinerary(text, REFERENCE_DATE).segments)
      .flatMap(segment => [segment.departAt, segment.arriveAt])
      .filter(
        time =>
          time !== null && !moment.utc(time, LOCAL_TIME_FORMAT, true).isValid(),
      );

    expect(invalidTimes).toEqual([]);
  });

  it('names only lines of its input', () => {
    const inventedLines = inputs.flatMap(text =>
      parseItinerary(text, REFERENCE_DATE).unparsedLines.filter(
        line => !text.includes(line),
      ),
    );

    expect(inventedLines).toEqual([]);
  });

  it('reads the same segments in lower case with non-breaking spaces', () => {
    for (const text of inputs) {
      const variant = text.toLowerCase().replaceAll(' ', '\u00a0');

      expect(parseItinerary(variant, REFERENCE_DATE).segments).toEqual(
        parseItinerary(text, REFERENCE_DATE).segments,
      );
    }
  });
});

describe('parseItinerary on generated lines', () => {
  type FormatLine = (
    departure: Moment,
    arrival: Moment,
    dayOffset: number,
  ) => string;
  const formatSabreTime = (time: Moment) =>
    time.format('hmmA').slice(0, -1).padStart(5);
  const formats: Record<string, FormatLine> = {
    Amadeus: (departure, arrival, dayOffset) =>
      departure.format('[1 6E1403 Y] DDMMM E[*DELDXB HK1] HHmm ') +
      arrival.format('HHmm') +
      ['-1', '', '+1', '+2'][dayOffset + 1],
    Sabre: (departure, arrival) =>
      departure.format('[1 6E1403Y] DDMMM E [DELDXB SS1] ') +
      formatSabreTime(departure) +
      formatSabreTime(arrival) +
      arrival.format(' DDMMM E'),
    Galileo: (departure, arrival, dayOffset) =>
      departure.format('[1. 6E 1403 Y] DDMMM [DELDXB HK1] HHmm ') +
      ['-', ' ', '#', '*'][dayOffset + 1] +
      arrival.format('HHmm [O*]'),
  };

  it.each(Object.entries(formats))(
    'reads back the times of %s lines',
    (_system, formatLine) => {
      const getRandomInteger = createRandom(1);
      const pickTime = (dayIndex: number) =>
        moment
          .utc(REFERENCE_DATE)
          .add({ days: dayIndex, minutes: getRandomInteger(24 * 60) });

      for (let lineCount = 0; lineCount < INPUT_COUNT; lineCount++) {
        const dayIndex = getRandomInteger(360);
        const dayOffset = getRandomInteger(4) - 1;
        const departure = pickTime(dayIndex);
        const arrival = pickTime(dayIndex + dayOffset);

        const { segments } = parseItinerary(
          formatLine(departure, arrival, dayOffset),
          REFERENCE_DATE,
        );

        expect(segments).toMatchObject([
          {
            departAt: departure.format(LOCAL_TIME_FORMAT),
            arriveAt: arrival.format(LOCAL_TIME_FORMAT),
          },
        ]);
      }
    },
  );
});

describe('parseItinerary on long repetitive input', () => {
  it.each(['1', ' ', 'A', '* ', '1. ', 'EK 2 ', '1200A', '\n'])(
    'finds no segment in 200,000 repetitions of %j',
    fragment => {
      expect(
        parseItinerary(fragment.repeat(200_000), REFERENCE_DATE).segments,
      ).toEqual([]);
    },
  );
});
