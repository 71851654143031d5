import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildAgency, buildAgent } from '../../../dev/testing/fixtures/users';
import type { Agency } from '../../types/api.generated';

async function launchMarket(agency: Partial<Agency>) {
  const app = await createTestApp({
    user: buildAgent({ agency: buildAgency(agency) }),
  });
  await app.launch();
  return app;
}

describe('AgencyStatusView', () => {
  it('replaces Market without fetching it while the agency is pending', async () => {
    const app = await launchMarket({ status: 'pending' });

    await screen.findByText('Pending verification');

    expect(app.api.getCalls('GET /market')).toEqual([]);
  });

  it.each(['rejected', 'suspended'] as const)(
    "shows the reviewer's reason to a %s agency",
    async status => {
      await launchMarket({ status, rejectReason: 'The licence has expired.' });

      expect(await screen.findByText(/licence has expired/)).toBeOnTheScreen();
    },
  );

  it('leaves the other tabs to a suspended agency', async () => {
    await launchMarket({ status: 'suspended' });

    expect(await screen.findByLabelText('Bookings')).toBeOnTheScreen();
  });

  it('is replaced by Market when a reviewer approves the agency', async () => {
    const app = await launchMarket({ status: 'pending' });
    await screen.findByText('Pending verification');

    app.api.setResponse('GET /me', buildAgent());
    app.sockets.replayEvent({
      type: 'agency.status',
      room: 'user:agent-1',
      resourceId: 'agency-1',
    });

    expect(await screen.findByText('Closing soon')).toBeOnTheScreen();
  });
});
