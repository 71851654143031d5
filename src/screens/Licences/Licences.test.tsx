import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { LOCALES } from '../../libs/i18n';

describe('LicencesScreen', () => {
  it.each(LOCALES)(
    'credits the CC BY sources in the locale %s',
    async locale => {
      const app = await createTestApp({ locale });

      await app.launch('Licences');

      expect(
        screen.getByText(/OpenTravelData.*GeoNames.*CC BY 4\.0/),
      ).toBeOnTheScreen();
    },
  );

  it('opens the full text of a notice', async () => {
    const app = await createTestApp();
    await app.launch('Licences');

    fireEvent.press(screen.getByRole('button', { name: /Unicode CLDR/ }));

    expect(
      await screen.findByText(/Permission is hereby granted/),
    ).toBeOnTheScreen();
  });
});
