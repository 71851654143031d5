import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildPage,
  buildPool,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import {
  chooseAirport,
  chooseOption,
  pressButton,
  selectTab,
} from '../../../dev/testing/userActions';
import type { Pool } from '../../types/api.generated';

/** No pool matches a filter by origin. */
async function launchPools(pools: Pool[]) {
  const app = await createTestApp();
  app.api.setResponse('GET /pools', ({ query }) =>
    buildPage(query.origin ? [] : pools),
  );
  await app.launch('Tabs', { screen: 'Pools' });
  return app;
}

describe('Pools', () => {
  it("shows a pool's members and seats", async () => {
    await launchPools([buildPool()]);

    expect(await screen.findByText('3 members · 7 seats')).toBeOnTheScreen();
  });

  it('offers no Join button to a member', async () => {
    await launchPools([buildPool({ ownRequestId: 'request-1' })]);

    expect(await screen.findByText('Joined')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Join:/ })).toBeNull();
  });

  it('filters by origin, destination and month', async () => {
    const app = await launchPools([buildPool()]);

    await chooseAirport('From', 'RUH');
    await chooseAirport('To', 'CAI');
    await pressButton('Month');
    await chooseOption('March 2027');

    await waitFor(() =>
      expect(app.api.getCalls('GET /pools').at(-1)?.query).toEqual({
        origin: 'RUH',
        destination: 'CAI',
        month: '2027-03',
      }),
    );
  });

  it('shows every pool again on Clear filters', async () => {
    await launchPools([buildPool()]);
    await chooseAirport('From', 'RUH');

    await pressButton('Clear filters');

    expect(await screen.findByText('3 members · 7 seats')).toBeOnTheScreen();
  });

  it('starts a pool from the filtered origin', async () => {
    await launchPools([]);
    await chooseAirport('From', 'RUH');
    await screen.findByText('No pools for these filters');

    await pressButton('Start a pool');

    expect(await screen.findByLabelText(/^From: Riyadh/)).toBeOnTheScreen();
  });

  it("lists the traveller's pooled requests under My pools", async () => {
    const app = await launchPools([]);
    app.api.setResponse('GET /requests', ({ query }) =>
      buildPage(
        query.scope === 'pooled'
          ? [buildTripRequest({ destination: 'JED' })]
          : [],
      ),
    );

    await selectTab('My pools');

    expect(await screen.findByText('Jeddah')).toBeOnTheScreen();
  });
});
