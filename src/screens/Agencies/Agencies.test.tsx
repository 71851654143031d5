import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildPage } from '../../../dev/testing/fixtures/market';
import {
  buildAgencyReview,
  buildReviewer,
} from '../../../dev/testing/fixtures/review';
import { buildAgency } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import {
  fillField,
  pressButton,
  selectTab,
} from '../../../dev/testing/userActions';
import type { Agency } from '../../types/api.generated';

async function launchAgencies(agencies: Agency[] = []) {
  const app = await createTestApp({ user: buildReviewer() });
  app.api.setResponse('GET /agencies', buildPage(agencies));
  await app.launch();
  return app;
}

describe('Agencies', () => {
  it('starts with the pending agencies', async () => {
    const app = await launchAgencies();

    const { query } = await waitForCall(app, 'GET /agencies');

    expect(query).toEqual({ status: 'pending' });
  });

  it("fetches the selected tab's status", async () => {
    const app = await launchAgencies();
    await screen.findByText('Nothing to review');

    await selectTab('Suspended');

    const { query } = await waitForCall(app, 'GET /agencies', 1);
    expect(query).toEqual({ status: 'suspended' });
  });

  it('searches every status, with ASCII digits', async () => {
    const app = await launchAgencies();

    await fillField('Name, licence number or email', ' ٢٠٤١٨ ');

    const { query } = await waitForCall(app, 'GET /agencies', 1);
    expect(query).toEqual({ search: '20418' });
  });

  it('says when a search has no match', async () => {
    await launchAgencies();

    await fillField('Name, licence number or email', 'zzzz');

    expect(await screen.findByText('No agency matches')).toBeOnTheScreen();
  });

  it("opens an agency's review", async () => {
    const app = await launchAgencies([buildAgency({ status: 'pending' })]);
    app.api.setResponse('GET /agencies/{id}', buildAgencyReview());

    await pressButton(/Marsa Voyages/);

    expect(await screen.findByText(/omar@example.com/)).toBeOnTheScreen();
  });
});
