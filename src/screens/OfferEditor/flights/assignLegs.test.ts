import { parseItinerary } from '../../../libs/itinerary/parseItinerary';
import { assignLegs } from './assignLegs';
import type { RequestedLeg } from './segments';

const OUTBOUND: RequestedLeg = {
  direction: 'outbound',
  from: 'LHR',
  to: 'DXB',
  date: '2027-03-12',
};
const RETURN: RequestedLeg = {
  direction: 'return',
  from: 'DXB',
  to: 'LHR',
  date: '2027-03-19',
};
const OUTBOUND_LINES = [
  'GF 2 12MAR LHRBAH 0930 1950',
  'GF 512 13MAR BAHDXB 0835 1050',
];
const RETURN_LINES = [
  'GF 501 19MAR DXBBAH 0745 0800',
  'GF 3 19MAR BAHLHR 1005 1450',
];

function getLegs(lines: string[], requestedLegs = [OUTBOUND, RETURN]) {
  const { segments } = parseItinerary(lines.join('\n'), '2027-01-09');
  return assignLegs(segments, requestedLegs).map(segment => segment.leg);
}

describe('assignLegs', () => {
  it('starts the return leg after the longest gap', () => {
    expect(getLegs([...OUTBOUND_LINES, ...RETURN_LINES])).toEqual([
      'outbound',
      'outbound',
      'return',
      'return',
    ]);
  });

  it('does not split flights that only lead to the destination', () => {
    expect(getLegs(OUTBOUND_LINES)).toEqual(['outbound', 'outbound']);
  });

  it('does not split flights that only leave from the destination', () => {
    expect(getLegs(RETURN_LINES)).toEqual(['return', 'return']);
  });

  it('splits flights without times at the destination', () => {
    expect(getLegs([...OUTBOUND_LINES, 'EK 1 19MAR DXBLHR BK2'])).toEqual([
      'outbound',
      'outbound',
      'return',
    ]);
  });

  it('gives a one-way trip no return leg', () => {
    expect(
      getLegs(
        ['GF 2 12MAR LHRBAH 0930 1950', 'GF 9 13MAR BAHSHJ 0835 1050'],
        [OUTBOUND],
      ),
    ).toEqual(['outbound', 'outbound']);
  });
});
