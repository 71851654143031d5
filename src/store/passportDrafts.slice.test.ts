import { buildPassport } from '../../dev/testing/fixtures/bookings';
import {
  passportDraftSaved,
  passportDraftsSlice,
} from './passportDrafts.slice';
import { sessionEnded } from './session.slice';

const { reducer } = passportDraftsSlice;

describe('passport drafts', () => {
  it('are discarded when the session ends', () => {
    const draft = {
      requestId: 'request-1',
      travellerIndex: 0,
      values: buildPassport(),
    };
    const state = reducer(undefined, passportDraftSaved(draft));

    expect(reducer(state, sessionEnded())).toEqual({});
  });
});
