import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildPool,
  buildTrip,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import {
  chooseDays,
  chooseOption,
  pressButton,
} from '../../../dev/testing/userActions';
import type { Pool } from '../../types/api.generated';

async function launchJoinPool(pool?: Partial<Pool>) {
  const app = await createTestApp();
  app.api.setResponse('GET /pools/{id}', buildPool(pool));
  app.api.setResponse('POST /pools/{id}/join', buildTripRequest());
  app.api.setResponse('POST /requests', buildTripRequest());
  await app.launch('JoinPool', { poolId: 'pool-1' });
  return app;
}

describe('Join pool', () => {
  it("shows the pool's closing time", async () => {
    await launchJoinPool();

    expect(await screen.findByText(/Offers close 11 Jan/)).toBeOnTheScreen();
  });

  it('joins with the preferred dates and traveller counts', async () => {
    const app = await launchJoinPool();
    await chooseDays('Depart', ['28 March', '4 April']);
    await pressButton('Children: add one');

    await pressButton('Join pool');

    await waitFor(() =>
      expect(app.api.getCalls('POST /pools/{id}/join')[0]?.body).toEqual({
        departDate: '2027-03-28',
        returnDate: '2027-04-04',
        adults: 1,
        children: 1,
        infants: 0,
      }),
    );
  });

  it("offers only the pool's month for departure", async () => {
    await launchJoinPool();

    await pressButton('Depart');

    expect(await screen.findByText(/^\w+ 2027$/)).toHaveTextContent(
      'March 2027',
    );
  });

  it('asks for hotel needs when the pool includes a hotel', async () => {
    await launchJoinPool({ tripType: 'flights_hotel' });

    expect(await screen.findByText('Hotel class')).toBeOnTheScreen();
  });

  it('posts the same trip privately instead', async () => {
    const app = await launchJoinPool();
    await chooseDays('Depart', ['12 March', '19 March']);

    await chooseOption('Private request');
    await pressButton('Post private request');

    await waitFor(() =>
      expect(app.api.getCalls('POST /requests')[0]?.body).toMatchObject({
        ...buildTrip({ adults: 1 }),
        privacy: 'private',
      }),
    );
  });

  it('keeps the dates for a private request when the pool closes first', async () => {
    const app = await launchJoinPool();
    await chooseDays('Depart', ['12 March', '19 March']);
    app.api.setResponse('GET /pools/{id}', buildPool({ status: 'closed' }));
    app.api.setProblem('POST /pools/{id}/join', {
      status: 409,
      code: 'window_closed',
    });

    await pressButton('Join pool');

    expect(await screen.findByText('Post private request')).toBeOnTheScreen();
    expect(screen.getByLabelText('Depart: Fri 12 Mar')).toBeOnTheScreen();
  });

  it('asks before discarding the chosen dates', async () => {
    await launchJoinPool();
    await chooseDays('Depart', ['12 March', '19 March']);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends a member to the pool instead of the form', async () => {
    await launchJoinPool({ ownRequestId: 'request-1' });

    expect(
      await screen.findByRole('button', { name: 'View pool' }),
    ).toBeOnTheScreen();
  });
});
