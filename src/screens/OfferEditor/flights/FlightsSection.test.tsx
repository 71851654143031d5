import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { TestApp } from '../../../../dev/testing/createTestApp';
import { DATE_PICKER_LABEL } from '../../../../dev/testing/InMemoryDatePicker';
import {
  fillOffer,
  ITINERARY_TEXT,
  launchOfferEditor,
  pasteItinerary,
} from '../../../../dev/testing/offerEditor';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

async function pickTime(label: string, time: string) {
  await pressButton(label);
  fireEvent.changeText(
    screen.getByLabelText(DATE_PICKER_LABEL),
    `2027-01-09T${time}`,
  );
}

async function chooseAirline(query: string, optionName: string) {
  await pressButton('Airline');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  await pressButton(optionName);
}

function getPreviewedSegments(app: TestApp) {
  return app.api.getCalls('POST /offers/preview').at(-1)?.body.segments;
}

describe('pasting an itinerary', () => {
  it('reads the clipboard', async () => {
    const app = await launchOfferEditor();
    await app.dependencies.clipboard.setText(ITINERARY_TEXT);

    await pressButton('Paste itinerary');

    expect(
      await screen.findByRole('button', { name: 'Use 2 flights' }),
    ).toBeEnabled();
  });

  it('names a line that it could not read', async () => {
    await launchOfferEditor();

    await pasteItinerary('1 EK 2 Y 31FEB LHRDXB HK2 1340 2340');

    expect(screen.getByText(/couldn’t read 1 line/)).toBeOnTheScreen();
    expect(screen.getByText(/EK 2 Y 31FEB/)).toBeOnTheScreen();
  });

  it('says when the text holds no flights', async () => {
    await launchOfferEditor();

    await pasteItinerary('Dear Omar, thank you.');

    expect(screen.getByText(/No flight lines found/)).toBeOnTheScreen();
  });

  it('refuses more than 12 flights', async () => {
    await launchOfferEditor();

    await pasteItinerary(`${ITINERARY_TEXT}\n`.repeat(7));

    expect(screen.getByText('Add at most 12.')).toBeOnTheScreen();
  });

  it('asks for the times of a flight that has none', async () => {
    await launchOfferEditor();
    await pasteItinerary('1. EK 2 Y 12MAR LHRDXB BK2');

    await pressButton('Use 1 flight');

    expect(
      await screen.findByText('Add this flight’s date and times.'),
    ).toBeOnTheScreen();
  });

  it('shows the durations that the server derives', async () => {
    await launchOfferEditor();

    await fillOffer();

    expect(await screen.findByText('7h 55m')).toBeOnTheScreen();
  });
});

describe('entering a flight', () => {
  it('needs only the airline, number and times', async () => {
    const app = await launchOfferEditor();
    await pressButton('Add outbound flight');

    await chooseAirline('emirates', 'Emirates, EK');
    fireEvent.changeText(screen.getByLabelText('Flight number'), '2');
    await pickTime('Departure time', '13:40');
    await pickTime('Arrival time', '00:40');
    await pressButton('Save flight');

    await waitFor(() =>
      expect(getPreviewedSegments(app)).toEqual([
        {
          leg: 'outbound',
          airline: 'EK',
          flightNo: '2',
          from: 'LHR',
          to: 'DXB',
          departAt: '2027-03-12T13:40',
          arriveAt: '2027-03-13T00:40',
        },
      ]),
    );
  });

  it('accepts an airline code that is not listed', async () => {
    await launchOfferEditor();
    await pressButton('Add outbound flight');

    await chooseAirline('0q', 'Use this code, 0Q');

    expect(
      screen.getByRole('button', { name: 'Airline: 0Q' }),
    ).toBeOnTheScreen();
  });

  it('keeps a half-entered flight when its sheet is closed', async () => {
    await launchOfferEditor();
    await pressButton('Add outbound flight');
    fireEvent.changeText(await screen.findByLabelText('Flight number'), '2');
    const sheet = within(screen.getByLabelText('Flight details'));
    fireEvent.press(sheet.getByRole('button', { name: 'Close' }));

    await pressButton('Add outbound flight');

    expect(await screen.findByLabelText('Flight number')).toHaveDisplayValue(
      '2',
    );
  });

  it('adds a missing first flight before its connection', async () => {
    const app = await launchOfferEditor();
    await pasteItinerary('GF 512 12MAR BAHDXB 2035 2250');
    await pressButton('Use 1 flight');

    await pressButton('Add connecting flight');
    await fillField('Flight number', '2');
    await pickTime('Departure time', '09:30');
    await pickTime('Arrival time', '19:05');
    await pressButton('Save flight');

    await waitFor(() =>
      expect(getPreviewedSegments(app)).toMatchObject([
        { from: 'LHR', to: 'BAH' },
        { from: 'BAH', to: 'DXB' },
      ]),
    );
  });

  it('moves a flight to the other leg', async () => {
    const app = await launchOfferEditor();
    await fillOffer();
    await pressButton('Edit flight EK 1');

    fireEvent.press(await screen.findByRole('radio', { name: 'Outbound' }));
    await pressButton('Save flight');

    await waitFor(() =>
      expect(getPreviewedSegments(app)).toMatchObject([
        { leg: 'outbound' },
        { leg: 'outbound' },
      ]),
    );
  });

  it('asks for the return flight after it is removed', async () => {
    await launchOfferEditor();
    await fillOffer();
    await pressButton('Edit flight EK 1');

    await pressButton('Remove flight');
    await pressButton('Submit offer');

    expect(await screen.findByText(/This is a return trip/)).toBeOnTheScreen();
  });
});
