import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../../dev/testing/fixtures/market';
import {
  buildAgencyOffer,
  buildMarketItem,
} from '../../../../dev/testing/fixtures/marketItems';
import {
  fillOffer,
  launchOfferEditor,
  submitOffer,
} from '../../../../dev/testing/offerEditor';
import { pressButton } from '../../../../dev/testing/userActions';

async function chooseCurrency(code: string) {
  await pressButton('Currency: GBP');
  fireEvent.changeText(await screen.findByRole('searchbox'), code);
  await pressButton(new RegExp(`, ${code}$`));
}

describe('OfferEditor terms', () => {
  it('shows the per-person price that the server derives', async () => {
    await launchOfferEditor();

    await fillOffer();

    expect(await screen.findByText('£618 per person')).toBeOnTheScreen();
  });

  it('explains what choosing another currency does', async () => {
    await launchOfferEditor();

    await chooseCurrency('KWD');

    expect(
      screen.getByText(/An offer in KWD is listed after those in GBP/),
    ).toBeOnTheScreen();
  });

  it('shows both readings of an ambiguous price', async () => {
    await launchOfferEditor();
    await chooseCurrency('KWD');
    fireEvent.changeText(
      screen.getByLabelText('Total for 2, taxes included'),
      '1,250',
    );

    await pressButton('Submit offer');

    expect(
      await screen.findByText(/This could be 1250 or 1\.250/),
    ).toBeOnTheScreen();
  });

  it('submits a hotel with the requested stars', async () => {
    const trip = buildTrip({
      tripType: 'flights_hotel',
      hotelStars: 4,
      rooms: 1,
    });
    const app = await launchOfferEditor({
      item: buildMarketItem({ tripType: 'flights_hotel', trip }),
    });
    await fillOffer();

    fireEvent.changeText(
      screen.getByLabelText('Hotel name'),
      'Creekside Grand',
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Breakfast' }));

    expect(await submitOffer(app)).toMatchObject({
      hotelName: 'Creekside Grand',
      hotelStars: 4,
      board: 'breakfast',
    });
  });

  it('reads a checked allowance typed in Arabic-Indic digits', async () => {
    const app = await launchOfferEditor();
    await fillOffer();

    fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
    fireEvent.changeText(
      screen.getByLabelText('Checked bag, kg per person'),
      '٤٦',
    );

    expect(await submitOffer(app)).toMatchObject({ checkedBagKg: 46 });
  });

  it('submits common and custom inclusions', async () => {
    const app = await launchOfferEditor();
    await fillOffer();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Included: Meals' }));
    await pressButton('Add an inclusion');
    const input = await screen.findByLabelText('What else is included?');
    fireEvent.changeText(input, ' Desert tour ');
    fireEvent(input, 'submitEditing');

    expect(await submitOffer(app)).toMatchObject({
      inclusions: ['Meals', 'Desert tour'],
    });
  });

  it('does not suggest excluding what is included', async () => {
    await launchOfferEditor();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Included: Meals' }));

    expect(
      screen.queryByRole('checkbox', { name: 'Not included: Meals' }),
    ).toBeNull();
  });

  it('counts a validity preset from the end of the window', async () => {
    const app = await launchOfferEditor();
    await fillOffer();

    fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(await submitOffer(app)).toMatchObject({
      validUntil: '2027-01-18T12:00:00.000Z',
    });
  });

  it("reuses the terms of the agency's last offer", async () => {
    const lastOffer = buildAgencyOffer();
    await launchOfferEditor({}, [lastOffer]);

    await pressButton('Reuse last terms');

    expect(screen.getByLabelText('Change conditions')).toHaveDisplayValue(
      lastOffer.offer.changeTerms,
    );
  });

  it("previews the traveller's card", async () => {
    await launchOfferEditor();
    await fillOffer();

    await pressButton('Preview');

    expect(await screen.findByText(/Marsa Voyages/)).toBeOnTheScreen();
    expect(screen.getByText('£1,236')).toBeOnTheScreen();
  });
});
