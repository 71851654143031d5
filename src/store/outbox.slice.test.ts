import {
  buildAgent,
  buildTraveller,
  TEST_NOW,
} from '../../dev/testing/fixtures/users';
import { allDraftsDiscarded } from './drafts.slice';
import { messageQueued, outboxSlice } from './outbox.slice';
import { signedIn } from './session.slice';

const { reducer } = outboxSlice;
const message = {
  idempotencyKey: 'key-1',
  bookingId: 'booking-1',
  senderId: 'traveller-1',
  text: 'Hello',
  createdAt: TEST_NOW,
};
const state = reducer(undefined, messageQueued(message));

describe('the outbox', () => {
  it('keeps its messages when their sender signs in again', () => {
    expect(reducer(state, signedIn(buildTraveller())).messages).toEqual([
      message,
    ]);
  });

  it('is emptied when another user signs in', () => {
    expect(reducer(state, signedIn(buildAgent())).messages).toEqual([]);
  });

  it('is emptied together with the drafts', () => {
    expect(reducer(state, allDraftsDiscarded()).messages).toEqual([]);
  });
});
