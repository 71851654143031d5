import { createI18n } from '../i18n';
import { removeDirectionMarks } from './direction';
import { createFormatters } from './useFormatters';

const english = createFormatters(createI18n('en').t, 'en');
const arabic = createFormatters(createI18n('ar').t, 'ar');
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

describe('formatPrice', () => {
  it.each([
    ['1084.00', 'GBP', '£1,084'],
    ['1084.5', 'GBP', '£1,084.50'],
    ['18.605', 'KWD', 'KWD\u00a018.605'],
    ['5000', 'JPY', '¥5,000'],
    ['185000.50', 'PKR', 'PKR\u00a0185,000.50'],
    ['950000.250', 'IQD', 'IQD\u00a0950,000.250'],
    ['999999999999.99', 'USD', '$999,999,999,999.99'],
  ])('shows %s %s as %s', (amount, currency, expected) => {
    expect(english.formatPrice(amount, currency)).toBe(expected);
  });

  it('uses Arabic digits, separators and symbols', () => {
    const actual = removeDirectionMarks(arabic.formatPrice('1250.50', 'SAR'));

    expect(actual).toBe('١٬٢٥٠٫٥٠\u00a0ر.س');
  });

  it('groups a three-decimal currency with spaces in Arabic', () => {
    expect(arabic.formatPrice('1250.500', 'KWD')).toContain('١\u00a0٢٥٠٫٥٠٠');
  });
});

describe('date formatters', () => {
  it.each([
    ['2027-03-19', '12–19 Mar'],
    ['2027-04-02', '12 Mar – 2 Apr'],
    ['2028-03-01', '12 Mar – 1 Mar'],
    ['2027-03-12', '12 Mar'],
    [undefined, '12 Mar'],
  ])('shows the range from 12 March to %s as %s', (endDate, expected) => {
    expect(english.formatDateRange('2027-03-12', endDate)).toBe(expected);
  });

  it('shows an Arabic date on the Gregorian calendar', () => {
    expect(arabic.formatWeekdayDate('2027-03-12')).toBe('الجمعة ١٢ مارس');
  });

  it('shows an airport-local time unchanged', () => {
    expect(english.formatTime('2027-03-28T01:30')).toBe('01:30');
  });

  it("shows an instant in the device's time zone", () => {
    const instant = new Date(2027, 0, 14, 9, 5).toISOString();

    expect(english.formatInstant(instant)).toBe('14 Jan, 09:05');
  });

  it.each([
    [20_000, 'Just now'],
    [5 * MINUTE_MS, '5 min ago'],
    [3 * HOUR_MS, '3 hours ago'],
    [26 * HOUR_MS, 'Yesterday'],
    [72 * HOUR_MS, 'Mon 11 Jan'],
  ])('shows an instant %i ms ago as %s', (elapsedMs, expected) => {
    const nowMs = new Date(2027, 0, 14, 12).getTime();

    expect(
      english.formatTimeAgo(new Date(nowMs - elapsedMs).toISOString(), nowMs),
    ).toBe(expected);
  });
});

describe('duration formatters', () => {
  it.each([
    [45, '45m'],
    [420, '7h 00m'],
    [786, '13h 06m'],
  ])('shows %i minutes as %s', (minutes, expected) => {
    expect(english.formatDuration(minutes)).toBe(expected);
  });

  it('does not pad Arabic minutes', () => {
    expect(arabic.formatDuration(665)).toBe('١١ س ٥ د');
  });

  it.each([
    [48 * HOUR_MS - 19_000, '47:59:41'],
    [-5000, '00:00:00'],
  ])('shows a countdown of %i ms as %s', (remainingMs, expected) => {
    expect(english.formatCountdown(remainingMs)).toBe(expected);
  });

  it.each([
    [31 * HOUR_MS + 12 * MINUTE_MS, '31h 12m left'],
    [20_000, '1m left'],
    [150 * HOUR_MS, '6 days left'],
  ])('shows %i ms as %s', (remainingMs, expected) => {
    expect(english.formatTimeLeft(remainingMs)).toBe(expected);
  });

  it.each([
    [1, '+1'],
    [-1, '−1'],
    [0, ''],
  ])('shows a day offset of %i as %j', (dayOffset, expected) => {
    expect(english.formatDayOffset(dayOffset)).toBe(expected);
  });
});

describe('trip formatters', () => {
  const trip = {
    departDate: '2027-03-12',
    returnDate: '2027-03-19',
    adults: 2,
    children: 0,
    infants: 0,
    cabin: 'economy',
  } as const;

  it('lists only the age groups in the party', () => {
    expect(english.formatParty({ ...trip, infants: 1 })).toBe(
      '2 adults, 1 infant',
    );
  });

  it('separates English facts with a middle dot', () => {
    expect(english.formatTripSummary(trip)).toBe(
      '12–19 Mar · 2 adults · Economy',
    );
  });

  it('separates Arabic facts with a comma, because a middle dot reads as zero', () => {
    expect(arabic.formatTripSummary(trip)).toBe(
      '١٢–١٩ مارس، بالغان، الدرجة السياحية',
    );
  });

  it('isolates a flight number in Arabic text', () => {
    expect(arabic.formatFlightNumber({ airline: 'EK', flightNo: '2' })).toBe(
      '\u2066EK 2\u2069',
    );
  });
});

describe('formatFileSize', () => {
  it.each([
    [200, '1 KB'],
    [1_572_864, '1.5 MB'],
  ])('shows %i bytes as %s', (byteCount, expected) => {
    expect(english.formatFileSize(byteCount)).toBe(expected);
  });
});
