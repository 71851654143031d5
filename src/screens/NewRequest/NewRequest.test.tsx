import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildPage,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import { mockAndroidBack } from '../../../dev/testing/mockAndroidBack';
import {
  chooseAirport,
  chooseDays,
  pressButton,
} from '../../../dev/testing/userActions';

const RETURN_REQUIRED = 'Choose a return date, or switch to one way.';

async function launchWithRoute() {
  const app = await createTestApp();
  await app.launch('NewRequest', {
    prefill: { origin: 'LHR', destination: 'DXB' },
  });
  return app;
}

async function launchAtTravellersStep() {
  const app = await launchWithRoute();
  await chooseDays('Depart', ['12 January', '19 January']);
  await pressButton('Next');
  await screen.findByText(/Who is flying/);
  return app;
}

describe('New request: where and when', () => {
  it("starts from the origin of the traveller's latest request", async () => {
    const app = await createTestApp();
    app.api.setResponse(
      'GET /requests',
      buildPage([buildTripRequest({ origin: 'MAN' })]),
    );

    await app.launch('NewRequest');

    expect(await screen.findByLabelText(/^From: Manchester/)).toBeOnTheScreen();
  });

  it('takes the destination from an idea', async () => {
    await launchWithRoute();

    await pressButton('Fly to Istanbul');

    expect(screen.getByLabelText(/^To: Istanbul/)).toBeOnTheScreen();
  });

  it('swaps the airports', async () => {
    await launchWithRoute();

    await pressButton('Swap airports');

    expect(screen.getByLabelText(/^From: Dubai/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^To: London/)).toBeOnTheScreen();
  });

  it('lists a chosen airport under Recent', async () => {
    await launchWithRoute();
    await chooseAirport(/^To:/, 'TBS');

    await pressButton(/^From:/);

    expect(await screen.findByText('Recent')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tbilisi, /)).toBeOnTheScreen();
  });

  it('says when no airport matches', async () => {
    await launchWithRoute();
    await pressButton(/^To:/);

    fireEvent.changeText(await screen.findByRole('searchbox'), 'zzzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it("disables today in the calendar, by the server's clock", async () => {
    await launchWithRoute();

    await pressButton('Depart');

    expect(
      await screen.findByLabelText('Saturday 9 January 2027'),
    ).toBeDisabled();
    expect(screen.getByLabelText('Sunday 10 January 2027')).toBeEnabled();
  });

  it("counts tomorrow in the origin airport's time zone", async () => {
    const app = await createTestApp();
    await app.launch('NewRequest', { prefill: { origin: 'AKL' } });

    await pressButton('Depart');

    expect(
      await screen.findByLabelText('Sunday 10 January 2027'),
    ).toBeDisabled();
  });

  it('stays on the step while a date is missing', async () => {
    await launchWithRoute();

    await pressButton('Next');

    expect(await screen.findByText(RETURN_REQUIRED)).toBeOnTheScreen();
  });

  it('clears an error once its field is valid', async () => {
    await launchWithRoute();
    await pressButton('Next');
    await screen.findByText(RETURN_REQUIRED);

    await chooseDays('Depart', ['12 January', '19 January']);

    await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
  });
});

describe('New request: who is flying', () => {
  it('allows one infant per adult', async () => {
    await launchAtTravellersStep();

    await pressButton('Infants: add one');

    expect(screen.getByLabelText('Infants: add one')).toBeDisabled();
  });

  it('removes an infant with its adult', async () => {
    await launchAtTravellersStep();
    await pressButton('Adults: add one');
    await pressButton('Infants: add one');
    await pressButton('Infants: add one');

    await pressButton('Adults: remove one');

    expect(screen.getByLabelText('Infants: 1')).toBeOnTheScreen();
  });

  it('stops at nine travellers', async () => {
    await launchAtTravellersStep();

    for (let childCount = 0; childCount < 8; childCount++) {
      await pressButton('Children: add one');
    }

    expect(screen.getByLabelText('Adults: add one')).toBeDisabled();
  });

  it('goes back a step on Android back', async () => {
    const pressAndroidBack = mockAndroidBack();
    await launchAtTravellersStep();

    pressAndroidBack();

    expect(screen.getByText(/Where and when/)).toBeOnTheScreen();
  });
});

describe('New request: draft', () => {
  it('resumes at the same step after a restart', async () => {
    const app = await launchAtTravellersStep();
    await pressButton('Adults: add one');
    await app.terminate();

    await app.launch('NewRequest');

    expect(await screen.findByLabelText('Adults: 2')).toBeOnTheScreen();
  });

  it('is cleared by Start over', async () => {
    await launchAtTravellersStep();
    await pressButton('Close');
    await pressButton('New request');

    await pressButton('Start over');
    await pressButton('Clear draft');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  it('is discarded once the request is posted', async () => {
    const app = await launchAtTravellersStep();
    app.api.setResponse('POST /requests', buildTripRequest());
    await pressButton('Next');
    await screen.findByText(/What you need/);
    await pressButton('Next');
    await pressButton('Post request');
    await waitFor(() =>
      expect(screen.queryAllByText('Post request').length).toBe(0),
    );
    await app.terminate();

    await app.launch('NewRequest');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
