import { I18nManager } from 'react-native';
import { layoutDirection } from './layoutDirection';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['rtl', true],
  ['ltr', false],
] as const)('layout direction %s', (direction, isRtl) => {
  it('is read from I18nManager', () => {
    jest.replaceProperty(I18nManager, 'isRTL', isRtl);

    expect(layoutDirection.getDirection()).toBe(direction);
  });

  it("overrides the device's direction", () => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

    layoutDirection.setDirection(direction);

    expect(allowRtl).toHaveBeenCalledWith(isRtl);
    expect(forceRtl).toHaveBeenCalledWith(isRtl);
  });
});
