import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildPage } from '../../../dev/testing/fixtures/market';
import {
  buildNotification,
  buildUnreadCounts,
} from '../../../dev/testing/fixtures/notifications';
import { TEST_NOW } from '../../../dev/testing/fixtures/users';

const UNREAD_ROW = { name: /^Unread, New offer for Dubai/ };

async function launchWithUnreadOffer() {
  const app = await createTestApp();
  const notification = buildNotification();
  app.api.setResponse('GET /notifications', () => buildPage([notification]));
  app.api.setResponse(
    'GET /notifications/unread-counts',
    buildUnreadCounts({ requests: 1 }),
  );
  app.api.setResponse('POST /notifications/read', () => {
    notification.readAt = TEST_NOW;
    return buildUnreadCounts();
  });
  await app.launch('Notifications');
  await screen.findByRole('button', UNREAD_ROW);
  return app;
}

describe('NotificationsScreen', () => {
  it('explains an empty list', async () => {
    const app = await createTestApp();

    await app.launch('Notifications');

    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  });

  it("names an offer's agency and price", async () => {
    await launchWithUnreadOffer();

    expect(screen.getByRole('button', UNREAD_ROW)).toHaveTextContent(
      /Marsa Voyages.* offers £1,236/,
    );
  });

  it('marks a pressed notification read', async () => {
    const app = await launchWithUnreadOffer();

    fireEvent.press(screen.getByRole('button', UNREAD_ROW));

    await waitFor(() =>
      expect(app.api.getCalls('POST /notifications/read')).toContainEqual(
        expect.objectContaining({ body: { resourceId: 'notification-1' } }),
      ),
    );
  });

  it('marks every notification read', async () => {
    await launchWithUnreadOffer();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Mark all as read' }),
    );

    expect(
      await screen.findByLabelText(/^New offer for Dubai/),
    ).toBeOnTheScreen();
  });

  it('offers Retry when the list fails to load', async () => {
    const app = await createTestApp();
    app.api.dropResponses('GET /notifications');

    await app.launch('Notifications');

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});
