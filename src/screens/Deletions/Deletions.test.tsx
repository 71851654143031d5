import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildPage } from '../../../dev/testing/fixtures/market';
import {
  buildDeletionRequest,
  buildReviewer,
} from '../../../dev/testing/fixtures/review';
import { pressButton } from '../../../dev/testing/userActions';

const COMPLETE_ROUTE = 'POST /deletion-requests/{id}/complete';

async function launchDeletions() {
  const app = await createTestApp({ user: buildReviewer() });
  app.api.setResponse(
    'GET /deletion-requests',
    buildPage([buildDeletionRequest()]),
  );
  await app.launch('Tabs', { screen: 'Deletions' });
  return app;
}

describe('Deletions', () => {
  it("shows a request's deadline", async () => {
    await launchDeletions();

    expect(await screen.findByText('Due by 4 Feb')).toBeOnTheScreen();
  });

  it('removes a completed request from the list', async () => {
    const app = await launchDeletions();
    await pressButton(/Complete now/);
    app.api.setResponse(COMPLETE_ROUTE, undefined);
    app.api.setResponse('GET /deletion-requests', buildPage([]));

    await pressButton('Remove data');

    expect(await screen.findByText('No deletion requests')).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    const app = await launchDeletions();
    app.api.dropResponses(COMPLETE_ROUTE);
    await pressButton(/Complete now/);

    await pressButton('Remove data');

    expect(await screen.findByText(/can’t reach SafarSouq/)).toBeOnTheScreen();
  });
});
