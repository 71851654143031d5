import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildPage,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import {
  buildNotification,
  buildUnreadCounts,
} from '../../../dev/testing/fixtures/notifications';

const BANNER = { name: /^New offer for Dubai/ };
const CREATED_EVENT = {
  type: 'notification.created',
  room: 'user:traveller-1',
  resourceId: 'notification-1',
} as const;

async function createAppWithRequest() {
  const app = await createTestApp();
  app.api.setResponse('GET /requests/{id}', buildTripRequest());
  app.api.setResponse('GET /requests/{id}/offers', buildPage([]));
  app.api.setResponse('GET /notifications/{id}', buildNotification());
  app.api.setResponse('POST /notifications/read', buildUnreadCounts());
  return app;
}

describe('the notification banner', () => {
  it("shows a notification from the user's room", async () => {
    const app = await createAppWithRequest();
    await app.launch();

    app.sockets.replayEvent(CREATED_EVENT);

    expect(await screen.findByRole('button', BANNER)).toHaveTextContent(
      /£1,236/,
    );
  });

  it('opens the request when pressed', async () => {
    const app = await createAppWithRequest();
    await app.launch();
    act(() => app.dependencies.emitPushMessage(buildNotification()));

    fireEvent.press(screen.getByRole('button', BANNER));

    expect(
      await screen.findByRole('heading', { name: 'Dubai' }),
    ).toBeOnTheScreen();
  });

  it('closes when dismissed', async () => {
    const app = await createAppWithRequest();
    await app.launch();
    act(() => app.dependencies.emitPushMessage(buildNotification()));

    fireEvent.press(
      screen.getByRole('button', { name: 'Dismiss notification' }),
    );

    expect(screen.queryByRole('button', BANNER)).toBeNull();
  });

  it('stays hidden on the screen of its request', async () => {
    const app = await createAppWithRequest();
    await app.launch('RequestDetail', { requestId: 'request-1' });

    act(() => app.dependencies.emitPushMessage(buildNotification()));

    expect(screen.queryByRole('button', BANNER)).toBeNull();
  });
});

describe('unread counts', () => {
  it('show on their own tab', async () => {
    const app = await createTestApp();
    app.api.setResponse(
      'GET /notifications/unread-counts',
      buildUnreadCounts({ requests: 2, bookings: 1 }),
    );

    await app.launch();

    expect(
      await screen.findByLabelText('Requests, 2 unread'),
    ).toBeOnTheScreen();
  });

  it('update the bell when a notification arrives', async () => {
    const app = await createTestApp();
    let requests = 1;
    app.api.setResponse('GET /notifications/unread-counts', () =>
      buildUnreadCounts({ requests }),
    );
    await app.launch();
    await screen.findByLabelText('Notifications, 1 unread');

    requests = 2;
    app.sockets.replayEvent(CREATED_EVENT);

    expect(
      await screen.findByLabelText('Notifications, 2 unread'),
    ).toBeOnTheScreen();
  });

  it('are cleared for the request on screen', async () => {
    const app = await createAppWithRequest();
    app.api.setResponse(
      'GET /notifications/unread-counts',
      buildUnreadCounts({ requests: 1 }),
    );

    await app.launch('RequestDetail', { requestId: 'request-1' });

    await waitFor(() =>
      expect(app.api.getCalls('POST /notifications/read')).toMatchObject([
        { body: { resourceId: 'request-1' } },
      ]),
    );
  });
});

describe('app links', () => {
  const LINK = 'safarsouq://requests/request-1';

  it('open their screen at launch', async () => {
    const app = await createAppWithRequest();
    jest
      .spyOn(app.dependencies.appLinks, 'getInitialUrl')
      .mockResolvedValue(LINK);

    await app.launch();

    expect(
      await screen.findByRole('heading', { name: 'Dubai' }),
    ).toBeOnTheScreen();
  });

  it('open their screen while the app runs', async () => {
    const app = await createAppWithRequest();
    await app.launch();

    act(() => app.dependencies.openLink(LINK));

    expect(
      await screen.findByRole('heading', { name: 'Dubai' }),
    ).toBeOnTheScreen();
  });
});
