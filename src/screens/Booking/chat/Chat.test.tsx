import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBookingApp } from '../../../../dev/testing/createBookingApp';
import type { TestApp } from '../../../../dev/testing/createTestApp';
import { ProblemError } from '../../../../dev/testing/fakeApiServer';
import { waitForCalls } from '../../../../dev/testing/recordings';
import { pressButton } from '../../../../dev/testing/userActions';
import { buildMessage } from '../../../../dev/testing/fixtures/bookings';
import { buildPage } from '../../../../dev/testing/fixtures/market';
import type { Booking, Message } from '../../../types/api.generated';

const LIST_ROUTE = 'GET /bookings/{id}/messages';
const SEND_ROUTE = 'POST /bookings/{id}/messages';
const READ_ROUTE = 'POST /bookings/{id}/messages/read';

async function openChat(
  messages: Message[] = [],
  overrides?: Partial<Booking>,
) {
  const app = await createBookingApp(overrides);
  app.api.setResponse(LIST_ROUTE, buildPage(messages));
  await app.openSection('chat');
  await screen.findByText(messages[0]?.text ?? 'No messages yet');
  return app;
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
  await screen.findByText(text);
}

async function openChatWithFailedMessage(text: string) {
  const app = await openChat();
  app.api.dropResponses(SEND_ROUTE);
  await sendText(text);
  await screen.findByText('Not sent');
  const [call] = app.api.getCalls(SEND_ROUTE);
  return { ...app, idempotencyKey: String(call?.headers['idempotency-key']) };
}

describe('reading a chat', () => {
  it('shows a message that arrives', async () => {
    const app = await openChat();

    app.publishMessages([buildMessage(1)]);

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('shows a message that was missed while the socket was down', async () => {
    const app = await openChat();
    await waitFor(() =>
      expect(app.sockets.getSubscribedRooms()).toContain('booking:booking-1'),
    );
    app.sockets.closeConnections();

    app.api.setResponse(LIST_ROUTE, buildPage([buildMessage(1)]));

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('shows markup and translation syntax as text', async () => {
    const text = "<b>{{name}}</b> $t(title) 5% it's";

    await openChat([buildMessage(1, { text })]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('lays out an Arabic message right to left in the English app', async () => {
    await openChat([buildMessage(1, { text: 'مرحبًا Layla' })]);

    expect(screen.getByText('مرحبًا Layla')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  it('has one separator for each day', async () => {
    await openChat([
      buildMessage(3),
      buildMessage(2),
      buildMessage(1, { createdAt: '2027-01-08T11:00:00Z' }),
    ]);

    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  it('has no composer after the other party is deleted', async () => {
    await openChat([buildMessage(1)], { agencyName: '', allowedActions: [] });

    expect(screen.getByText(/^Chat closed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('a chat with several pages', () => {
  /** Serves messages `newestSequence` to 1, two per page. */
  function serveMessages({ api }: TestApp, newestSequence: number) {
    api.setResponse(LIST_ROUTE, ({ query }) => {
      const sequence = Number(query.cursor ?? newestSequence);
      const sequences = [sequence, sequence - 1].filter(value => value > 0);
      return buildPage(
        sequences.map(value => buildMessage(value)),
        sequence > 2 ? String(sequence - 2) : null,
      );
    });
  }

  async function receiveMessages(app: TestApp, newestSequence: number) {
    serveMessages(app, newestSequence);
    app.sockets.replayEvent({
      type: 'chat.message',
      room: 'booking:booking-1',
      resourceId: 'booking-1',
    });
    await screen.findByText(`Text ${newestSequence}`);
  }

  async function openTwoPages() {
    const app = await createBookingApp();
    serveMessages(app, 4);
    await app.openSection('chat');
    fireEvent(await screen.findByText('Text 4'), 'endReached');
    await screen.findByText('Text 1');
    return app;
  }

  function getShownSequences() {
    return screen
      .getAllByText(/^Text \d$/)
      .map(text => Number(text.children.join('').at(-1)));
  }

  it('keeps the older pages when a message arrives', async () => {
    const app = await openTwoPages();

    await receiveMessages(app, 5);

    expect(getShownSequences()).toEqual([5, 4, 3, 2, 1]);
  });

  it('refetches only the newest page when a message arrives', async () => {
    const app = await openTwoPages();

    await receiveMessages(app, 5);

    expect(
      app.api.getCalls(LIST_ROUTE).filter(call => call.query.cursor),
    ).toHaveLength(1);
  });

  it('leaves no gap after missing more than a page', async () => {
    const app = await openTwoPages();
    await receiveMessages(app, 8);

    fireEvent(screen.getByText('Text 8'), 'endReached');

    await screen.findByText('Text 5');
    expect(getShownSequences()).toEqual([8, 7, 6, 5]);
  });

  it('retries an older page that failed to load', async () => {
    const app = await openChat();
    await receiveMessages(app, 4);
    app.api.setResponse(LIST_ROUTE, ({ query }) => {
      if (query.cursor) {
        serveMessages(app, 4);
        throw new ProblemError({ status: 503, code: 'unavailable' });
      }
      return buildPage([buildMessage(4), buildMessage(3)], '2');
    });
    fireEvent(screen.getByText('Text 4'), 'endReached');

    await pressButton('Retry');

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  it('are counted on the Chat tab', async () => {
    const app = await createBookingApp({ unreadMessageCount: 2 });

    await app.openSection('overview');

    expect(
      screen.getByRole('tab', { name: 'Chat, 2 new messages' }),
    ).toBeOnTheScreen();
  });

  it('start at a separator', async () => {
    await openChat([buildMessage(3), buildMessage(2), buildMessage(1)], {
      readSequence: 1,
    });

    // The list is inverted: rows are newest first, and a separator leads its row.
    expect(screen.root).toHaveTextContent(/Text 3.*New messagesText 2.*Text 1/);
  });

  it('are marked read up to the newest one', async () => {
    const app = await openChat([buildMessage(2), buildMessage(1)]);

    const [call] = await waitForCalls(app, READ_ROUTE);
    expect(call?.body).toEqual({ sequence: 2 });
  });

  it('stay unread until the app returns from the background', async () => {
    const app = await openChat();
    await app.setAppState('background');
    app.publishMessages([buildMessage(1)]);
    await screen.findByText('Text 1');
    app.publishMessages([buildMessage(2), buildMessage(1)]);
    await screen.findByText('Text 2');

    await app.setAppState('active');

    expect(await waitForCalls(app, READ_ROUTE)).toMatchObject([
      { body: { sequence: 2 } },
    ]);
  });
});

describe('sending a message', () => {
  it('shows it as sending until the server responds', async () => {
    const app = await openChat();
    app.api.withholdResponses(SEND_ROUTE);

    await sendText('Hello');

    expect(screen.getByLabelText('You, Hello, Sending')).toBeOnTheScreen();
  });

  it('holds a second message until the first is accepted', async () => {
    const app = await openChat();
    app.api.withholdResponses(SEND_ROUTE);

    await sendText('First');
    await sendText('Second');
    app.publishMessages([buildMessage(1)]);
    await screen.findByText('Text 1');

    expect(app.api.getCalls(SEND_ROUTE)).toMatchObject([
      { body: { text: 'First' } },
    ]);
  });

  it('retries a lost response with the same idempotency key', async () => {
    const app = await openChatWithFailedMessage('Hello');

    await pressButton('Retry');

    const [, retry] = await waitForCalls(app, SEND_ROUTE, 2);
    expect(retry?.headers['idempotency-key']).toBe(app.idempotencyKey);
  });

  it('keeps a failed message and its idempotency key across a restart', async () => {
    const app = await openChatWithFailedMessage('Hello');
    await app.terminate();
    await app.openSection('chat');

    await pressButton('Retry');

    const [, retry] = await waitForCalls(app, SEND_ROUTE, 2);
    expect(retry?.headers['idempotency-key']).toBe(app.idempotencyKey);
  });

  it('shows a message once if only its response was lost', async () => {
    const { idempotencyKey, ...app } = await openChatWithFailedMessage('Hello');

    app.publishMessages([
      buildMessage(1, {
        text: 'Hello',
        senderId: 'traveller-1',
        idempotencyKey,
      }),
    ]);

    await waitFor(() =>
      expect(screen.queryByText('Not sent')).not.toBeOnTheScreen(),
    );
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('deletes a failed message on request', async () => {
    await openChatWithFailedMessage('Hello');

    await pressButton('Delete unsent message');

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  it('keeps unsent text across a restart', async () => {
    const app = await openChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

    await app.terminate();
    await app.openSection('chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  it('leaves no draft of the sent text', async () => {
    const app = await openChat();
    app.api.setResponse(SEND_ROUTE, buildMessage(1));
    await sendText('Hello');

    await app.terminate();
    await app.openSection('chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('names the limit for a text that is too long', async () => {
    await openChat();

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4001));
    await pressButton('Send');

    expect(
      await screen.findByText('Use at most 4,000 characters.'),
    ).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const app = await openChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
