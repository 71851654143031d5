import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../dev/testing/createDeferred';
import {
  createTestApp,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import {
  buildPage,
  buildPool,
  buildTrip,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import { waitForCall } from '../../../dev/testing/recordings';
import { chooseOption, pressButton } from '../../../dev/testing/userActions';
import type { Pool, TripRequest } from '../../types/api.generated';

/** "Post again" opens at the review step when the earlier request's dates are still ahead. */
async function launchPostAgain(
  source?: Partial<TripRequest>,
  openPools: Pool[] = [],
) {
  const app = await createTestApp();
  app.api.setResponse('GET /requests/{id}', buildTripRequest(source));
  app.api.setResponse('GET /pools', buildPage(openPools));
  app.api.setResponse('POST /requests', buildTripRequest({ id: 'request-2' }));
  await app.launch('NewRequest', { sourceRequestId: 'request-1' });
  return app;
}

async function postAndWaitForError(app: TestApp): Promise<void> {
  const callIndex = app.api.getCalls('POST /requests').length;
  await pressButton('Post request');
  await waitForCall(app, 'POST /requests', callIndex);
  await screen.findByRole('button', { name: 'Post request', busy: false });
}

describe('New request: posting', () => {
  it('posts every value of the earlier request', async () => {
    const values = {
      tripType: 'flights_hotel',
      hotelStars: 5,
      rooms: 2,
      currency: 'AED',
      note: 'Sea view',
    } as const;
    const app = await launchPostAgain(values);

    await pressButton('Post request');

    await waitFor(() =>
      expect(app.api.getCalls('POST /requests')[0]?.body).toEqual({
        ...buildTrip(),
        ...values,
        privacy: 'private',
      }),
    );
  });

  it('asks for new dates when those of the earlier request have passed', async () => {
    await launchPostAgain({ departDate: '2027-01-02' });

    expect(await screen.findAllByText('Add date')).toHaveLength(2);
    expect(screen.getByLabelText(/^To: Dubai/)).toBeOnTheScreen();
  });

  it('disables Post while offline', async () => {
    const app = await launchPostAgain();
    await screen.findByText('Post request');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Post request' })).toBeDisabled();
  });

  it('repeats the idempotency key after a lost response', async () => {
    const app = await launchPostAgain();
    app.api.dropResponses('POST /requests');

    await postAndWaitForError(app);
    await postAndWaitForError(app);

    const keys = app.api
      .getCalls('POST /requests')
      .map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('repeats the idempotency key after a lost response and a restart', async () => {
    const app = await launchPostAgain();
    app.api.dropResponses('POST /requests');
    await postAndWaitForError(app);
    await app.terminate();
    await app.launch('NewRequest', { sourceRequestId: 'request-1' });

    await postAndWaitForError(app);

    const keys = app.api
      .getCalls('POST /requests')
      .map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('uses a new idempotency key for a changed trip', async () => {
    const app = await launchPostAgain();
    app.api.dropResponses('POST /requests');
    await postAndWaitForError(app);

    await pressButton('Flights only');
    await chooseOption('Flights + hotel');
    await pressButton('Next');
    await postAndWaitForError(app);

    const keys = app.api
      .getCalls('POST /requests')
      .map(call => call.headers['idempotency-key']);
    expect(new Set(keys).size).toBe(2);
  });

  it("shows a server's field error on the field's step", async () => {
    const app = await launchPostAgain();
    app.api.setProblem('POST /requests', {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'departDate', code: 'depart_too_soon' }],
    });

    await pressButton('Post request');

    expect(
      await screen.findByText(/Depart tomorrow or later/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Where and when/)).toBeOnTheScreen();
  });

  it('stays on Requests when the response arrives after the form has closed', async () => {
    const app = await launchPostAgain();
    const response = createDeferred<TripRequest>();
    app.api.setResponse('POST /requests', async () => {
      const tripRequest = await response.promise;
      app.api.setResponse('GET /requests', buildPage([tripRequest]));
      return tripRequest;
    });
    await pressButton('Post request');
    await waitForCall(app, 'POST /requests');
    await pressButton('Close');

    response.resolve(buildTripRequest());

    expect(await screen.findByText('Waiting for offers')).toBeOnTheScreen();
  });

  it('names the limit of open requests', async () => {
    const app = await launchPostAgain();
    app.api.setProblem('POST /requests', {
      status: 409,
      code: 'request_limit',
      limit: 20,
    });

    await pressButton('Post request');

    expect(await screen.findByRole('alert')).toHaveTextContent(/20/);
  });
});

describe('New request: pools', () => {
  it("shows a matching pool's members and closing time", async () => {
    await launchPostAgain({ privacy: 'pool' }, [buildPool()]);

    expect(
      await screen.findByText(/3 members · 7 seats. It closes 11 Jan/),
    ).toBeOnTheScreen();
  });

  it('offers a private request instead of the matching pool', async () => {
    const app = await launchPostAgain({ privacy: 'pool' }, [buildPool()]);

    await pressButton('Post privately for a full 48 hours');
    await pressButton('Post request');

    await waitFor(() =>
      expect(app.api.getCalls('POST /requests')[0]?.body.privacy).toBe(
        'private',
      ),
    );
  });

  it('starts a pool when none matches', async () => {
    await launchPostAgain({ privacy: 'pool' });

    expect(
      await screen.findByRole('button', { name: 'Start pool' }),
    ).toBeEnabled();
  });

  it('refuses a second membership of one pool', async () => {
    await launchPostAgain({ privacy: 'pool' }, [
      buildPool({ ownRequestId: 'request-1' }),
    ]);

    expect(
      await screen.findByRole('button', { name: 'Join pool' }),
    ).toBeDisabled();
  });

  it('does not post while the closing time of a pool is unknown', async () => {
    const app = await launchPostAgain();
    app.api.setProblem('GET /pools', { status: 500, code: 'internal' });

    await pressButton('Private request');
    await chooseOption('Open to pool');
    await pressButton('Next');

    await screen.findByText(/couldn’t check for a matching pool/);
    expect(screen.getByRole('button', { name: 'Post request' })).toBeDisabled();
  });
});
