import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildAgencyProfile } from '../../../dev/testing/fixtures/review';

async function launchAgencyProfile(profile = buildAgencyProfile()) {
  const app = await createTestApp();
  app.api.setResponse('GET /agencies/{id}/profile', profile);
  await app.launch('AgencyProfile', { agencyId: profile.id });
}

describe('AgencyProfile', () => {
  it.each([
    ['licence number', /TL-20418/],
    ['authority', /Dubai Department of Economy/],
    ['verification date', '4 Jan 2027'],
    ['count of ticketed bookings', '37'],
  ])('shows the %s', async (_name, expected) => {
    await launchAgencyProfile();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('warns against paying a suspended agency', async () => {
    await launchAgencyProfile(buildAgencyProfile({ status: 'suspended' }));

    expect(
      await screen.findByText(/Don’t send it any payment/),
    ).toBeOnTheScreen();
  });
});
