import { translateExtra } from './translateExtra';

describe('translateExtra', () => {
  it.each([
    ['Meals', 'ar', 'الوجبات'],
    ['الوجبات', 'en', 'Meals'],
  ] as const)(
    'translates the suggestion %s to %s',
    (text, locale, expected) => {
      expect(translateExtra(text, locale)).toBe(expected);
    },
  );

  it('returns custom text unchanged', () => {
    expect(translateExtra('Desert safari', 'ar')).toBe('Desert safari');
  });
});
