import { isolateLtr } from '../../libs/format';
import { isolateDigitGroups, isRtlText } from './textDirection';

describe('isRtlText', () => {
  it.each([
    ['مرحبًا Layla', true],
    ['2 مقاعد', true],
    ['Hello ليلى', false],
    ['12:30', false],
  ])('maps %j to %s', (text, expected) => {
    expect(isRtlText(text)).toBe(expected);
  });
});

describe('isolateDigitGroups', () => {
  it.each(['+971 50 123 4567', '050-123-4567', 'GB00 MRSA 1234 5678'])(
    'keeps %j in order inside Arabic text',
    groups => {
      expect(isolateDigitGroups(`الرقم ${groups} شكرًا`)).toBe(
        `الرقم ${isolateLtr(groups.replaceAll(' ', '\u00a0'))} شكرًا`,
      );
    },
  );

  it('leaves a single number unchanged', () => {
    expect(isolateDigitGroups('لدينا 2 مقاعد')).toBe('لدينا 2 مقاعد');
  });
});
