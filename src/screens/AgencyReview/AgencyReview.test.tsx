import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildAgencyReview,
  buildLicenceFile,
  buildReviewer,
} from '../../../dev/testing/fixtures/review';
import { buildAgency, TEST_NOW } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import type { AgencyReview } from '../../types/api.generated';

const STATUS_ROUTE = 'PATCH /agencies/{id}/status';

async function launchAgencyReview(overrides?: Partial<AgencyReview>) {
  const app = await createTestApp({ user: buildReviewer() });
  app.api.setResponse('GET /agencies/{id}', buildAgencyReview(overrides));
  app.api.setResponse(STATUS_ROUTE, buildAgency());
  await app.launch('AgencyReview', { agencyId: 'agency-1' });
  return app;
}

describe('evidence', () => {
  it('previews a photographed licence', async () => {
    await launchAgencyReview({
      licenceFile: buildLicenceFile({ mime: 'image/jpeg' }),
    });

    expect(await screen.findByLabelText('Licence document')).toBeOnTheScreen();
  });

  it('opens a PDF in the system viewer', async () => {
    const app = await launchAgencyReview();
    const openFile = jest.spyOn(app.dependencies.fileCache, 'open');

    await pressButton('Open');

    await waitFor(() =>
      expect(openFile).toHaveBeenCalledWith(
        expect.objectContaining({ id: 'licence-1' }),
      ),
    );
  });

  it('names another agency with the same licence number', async () => {
    await launchAgencyReview({
      duplicates: [buildAgency({ id: 'agency-2', legalName: 'Cedar Travel' })],
    });

    await screen.findByText('This licence number is not unique');

    expect(screen.getByText(/Cedar Travel/)).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'verified', 'Approved'],
    ['pending', 'rejected', 'Rejected'],
    ['verified', 'suspended', 'Suspended'],
    ['suspended', 'verified', 'Reinstated'],
  ] as const)(
    'lists a change from %s to %s as "%s"',
    async (previousStatus, status, expected) => {
      const decision = {
        id: 'decision-1',
        reviewerName: 'Huda Karim',
        createdAt: TEST_NOW,
      };

      await launchAgencyReview({
        decisions: [{ ...decision, previousStatus, status }],
      });

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );
});

describe('decisions', () => {
  it.each([
    ['approve', 'Approve', 'verified'],
    ['suspend', 'Suspend', 'suspended'],
    ['reinstate', 'Reinstate', 'verified'],
  ] as const)('sends the status of %s', async (action, label, status) => {
    const app = await launchAgencyReview({ allowedActions: [action] });

    await pressButton(label);
    await pressButton(`${label} agency`);

    expect((await waitForCall(app, STATUS_ROUTE)).body).toEqual({ status });
  });

  it('sends the reason of a rejection', async () => {
    const app = await launchAgencyReview();

    await pressButton('Reject');
    await fillField('Reason', 'The scan is cut off.');
    await pressButton('Reject agency');

    const { body } = await waitForCall(app, STATUS_ROUTE);
    expect(body).toEqual({
      status: 'rejected',
      reason: 'The scan is cut off.',
    });
  });

  it('requires a reason to reject', async () => {
    await launchAgencyReview();

    await pressButton('Reject');
    await pressButton('Reject agency');

    expect(await screen.findByText(/what to correct/)).toBeOnTheScreen();
  });

  it('says how many offers a suspension withdraws', async () => {
    await launchAgencyReview({
      allowedActions: ['suspend'],
      liveOfferCount: 3,
    });

    await pressButton('Suspend');

    expect(
      await screen.findByText(/withdraws 3 live offers/),
    ).toBeOnTheScreen();
  });

  it('says when another reviewer has decided first', async () => {
    const app = await launchAgencyReview();
    app.api.setProblem(STATUS_ROUTE, {
      status: 409,
      code: 'invalid_transition',
    });

    await pressButton('Approve');
    await pressButton('Approve agency');

    expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
  });
});
