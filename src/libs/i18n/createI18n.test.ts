import { createI18n } from './createI18n';

describe('createI18n', () => {
  it('writes interpolated numbers in Arabic-Indic digits', () => {
    const { t } = createI18n('ar');

    expect(t('trip:weight', { kilograms: 23 })).toBe('٢٣ كجم');
  });

  it('keeps the digits of an interpolated string', () => {
    const { t } = createI18n('ar');

    expect(t('trip:fromCity', { city: 'Terminal 2' })).toBe('من Terminal 2');
  });

  it.each(['<b>', '{{destination}}', '$t(trip:pool)', '%', "'", '$&', 'a\nb'])(
    'keeps %j in an interpolated value as text',
    origin => {
      const { t } = createI18n('en');

      const actual = t('trip:route', { origin, destination: 'Dubai' });

      expect(actual).toBe(`${origin} to Dubai`);
    },
  );
});

describe('createI18n without a built-in Intl.PluralRules', () => {
  const builtInPluralRules = Intl.PluralRules;

  beforeEach(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
  });

  afterEach(() => {
    Reflect.set(Intl, 'PluralRules', builtInPluralRules);
  });

  it.each([
    [0, 'لا عروض'],
    [1, 'عرض واحد'],
    [2, 'عرضان'],
    [3, '٣ عروض'],
    [11, '١١ عرضًا'],
    [100, '١٠٠ عرض'],
  ])('selects the Arabic plural form for %i', (count, expected) => {
    const { t } = require('./createI18n').createI18n('ar');

    expect(t('trip:offers', { count })).toBe(expected);
  });
});
