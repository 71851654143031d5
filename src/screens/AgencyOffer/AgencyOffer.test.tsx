import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildOffer } from '../../../dev/testing/fixtures/market';
import {
  buildAgencyOffer,
  buildMarketItem,
} from '../../../dev/testing/fixtures/marketItems';
import { buildAgent } from '../../../dev/testing/fixtures/users';
import { pressButton } from '../../../dev/testing/userActions';
import type { AgencyOffer } from '../../types/api.generated';

async function launchAgencyOffer(overrides?: Partial<AgencyOffer>) {
  const app = await createTestApp({ user: buildAgent() });
  app.api.setResponse('GET /offers/{id}', buildAgencyOffer(overrides));
  await app.launch('AgencyOffer', { offerId: 'offer-1' });
  await screen.findByText('£1,236');
  return app;
}

describe('AgencyOffer', () => {
  it('invites a new offer after a withdrawal', async () => {
    await launchAgencyOffer({
      offer: buildOffer({ status: 'withdrawn', allowedActions: [] }),
      item: buildMarketItem(),
    });

    expect(
      screen.getByRole('button', { name: 'Make a new offer' }),
    ).toBeOnTheScreen();
  });

  it('has no actions once the window has closed', async () => {
    await launchAgencyOffer({
      offer: buildOffer({ allowedActions: [] }),
      item: buildMarketItem({ allowedActions: [] }),
    });

    expect(
      screen.queryByRole('button', { name: /Revise|Withdraw|new offer/ }),
    ).toBeNull();
  });

  it('says why a withdrawal failed', async () => {
    const app = await launchAgencyOffer();
    app.api.setProblem('POST /offers/{id}/withdraw', {
      status: 409,
      code: 'window_closed',
    });

    await pressButton('Withdraw offer');
    await pressButton('Withdraw');

    expect(await screen.findByText(/Window closed/)).toBeOnTheScreen();
  });
});
