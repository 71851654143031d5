import { fireEvent, screen } from '@testing-library/react-native';
import { createBookingApp } from '../../../../dev/testing/createBookingApp';
import {
  recordStorageWrites,
  waitForCalls,
} from '../../../../dev/testing/recordings';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  buildPassport,
  buildPassportRecord,
  buildTimelineEntry,
} from '../../../../dev/testing/fixtures/bookings';
import { buildAgent } from '../../../../dev/testing/fixtures/users';
import type { Booking, User } from '../../../types/api.generated';

const READ_ROUTE = 'GET /bookings/{id}/passport';
const CORRECT_ROUTE = 'POST /bookings/{id}/passport';
const ACCESS = { count: 1, removesAt: '2027-02-08T12:00:00Z' };

async function openTravellers(overrides?: Partial<Booking>, user?: User) {
  const app = await createBookingApp(overrides, user);
  const getStorageWrites = recordStorageWrites(app);
  await app.openSection('travellers');
  return { ...app, getStorageWrites };
}

async function openAsAgent() {
  const app = await openTravellers(
    { allowedActions: ['read_passports'] },
    buildAgent(),
  );
  await screen.findByText('LAYLA HADDAD');
  return app;
}

describe("a booking's passports", () => {
  it('mask the number until it is tapped', async () => {
    await openTravellers();

    fireEvent.press(await screen.findByText('•••••••67'));

    expect(screen.getByText('AB1234567')).toBeOnTheScreen();
  });

  it('are never written to storage', async () => {
    const app = await openAsAgent();

    await app.terminate();

    expect(app.getStorageWrites()).toContain('K7M4QX2B');
    expect(app.getStorageWrites()).not.toContain('AB1234567');
  });

  it.each([
    [/^Copy: Passport number/, 'AB1234567'],
    [/^Copy: Date of birth/, '1990-04-18'],
    [/^Copy: Nationality/, 'GB'],
  ])('let the agent use %s', async (label, expected) => {
    const app = await openAsAgent();

    await pressButton(label);

    expect(await app.dependencies.clipboard.getText()).toBe(expected);
  });

  it('show when the agency last opened them', async () => {
    await openTravellers({
      passportAccess: { ...ACCESS, lastOpenedAt: '2027-01-08T12:00:00Z' },
    });

    expect(
      screen.getByText(/^Last opened by the agency 8 Jan/),
    ).toBeOnTheScreen();
  });

  it('show their removal date after ticketing', async () => {
    await openTravellers({ status: 'ticketed', passportAccess: ACCESS });

    expect(screen.getByText('Will be removed on 8 Feb 2027')).toBeOnTheScreen();
  });

  it('are reported as removed', async () => {
    await openTravellers({
      allowedActions: [],
      passportAccess: { ...ACCESS, removedAt: ACCESS.removesAt },
    });

    expect(screen.getByText('Passport details removed')).toBeOnTheScreen();
  });

  it('are locked for a suspended agency', async () => {
    await openTravellers(
      { agencyStatus: 'suspended', allowedActions: [] },
      buildAgent(),
    );

    expect(screen.getByText('Passports are locked')).toBeOnTheScreen();
  });

  it('are not read again on a booking event', async () => {
    const app = await openAsAgent();

    app.publishBooking({ status: 'ticketed' });
    await screen.findByText(/^Will be removed/);

    expect(app.api.getCalls(READ_ROUTE)).toHaveLength(1);
  });

  it('are read again after a correction', async () => {
    const app = await openAsAgent();

    app.api.setResponse(READ_ROUTE, {
      items: [buildPassportRecord({ givenName: 'LEILA' })],
    });
    app.publishBooking({
      timeline: [buildTimelineEntry('passports_corrected')],
    });

    expect(await screen.findByText('LEILA HADDAD')).toBeOnTheScreen();
  });
});

describe('correcting a passport', () => {
  async function changeGivenName(givenName: string) {
    const app = await openTravellers();
    await pressButton('Edit LAYLA HADDAD');
    fireEvent.changeText(
      await screen.findByLabelText('Given names'),
      givenName,
    );
    return app;
  }

  it('sends the corrected details', async () => {
    const app = await changeGivenName('LEILA');
    app.api.setResponse(CORRECT_ROUTE, { items: [] });

    await pressButton('Save correction');

    const [call] = await waitForCalls(app, CORRECT_ROUTE);
    expect(call?.body).toEqual({
      passports: [buildPassport({ givenName: 'LEILA' })],
    });
  });

  it('asks before discarding a change', async () => {
    await changeGivenName('LEILA');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is not offered after ticketing', async () => {
    await openTravellers({
      status: 'ticketed',
      allowedActions: ['read_passports'],
    });
    await screen.findByText('LAYLA HADDAD');

    expect(screen.queryByLabelText('Edit LAYLA HADDAD')).not.toBeOnTheScreen();
  });
});
