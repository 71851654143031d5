import {
  clickTab,
  createTraveller,
  expect,
  postTripRequest,
  test,
} from './support';
import { TripForm } from './support/tripForm';

test("joining a pool from the Pools tab updates its founder's open list", async ({
  openApp,
}) => {
  const founder = await createTraveller();
  const { departDate, returnDate } = await postTripRequest(founder, {
    origin: 'INV',
    privacy: 'pool',
  });
  const founderPage = await openApp(founder);
  await expect(
    founderPage.getByText('Waiting for one more traveller'),
  ).toBeVisible();
  const page = await openApp(await createTraveller());
  const form = new TripForm(page);

  await clickTab(page, 'Pools');
  await form.chooseAirport('origin', 'INV');
  await form.getField('Join').click();
  await form.chooseDates('depart', [departDate, returnDate!]);
  await form.pressButton('Join pool');

  await expect(
    page.getByText('2 members').filter({ visible: true }),
  ).toBeVisible();
  await expect(founderPage.getByText('Waiting for offers')).toBeVisible();
});
