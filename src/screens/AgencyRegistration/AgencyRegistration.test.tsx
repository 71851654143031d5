import { screen } from '@testing-library/react-native';
import {
  launchLicenceStep,
  pickLicence,
} from '../../../dev/testing/agencyRegistration';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildAgency, buildAgent } from '../../../dev/testing/fixtures/users';
import { mockAndroidBack } from '../../../dev/testing/mockAndroidBack';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function launchReviewStep() {
  const app = await launchLicenceStep();
  await pickLicence(app);
  await screen.findByText('Uploaded');
  await pressButton('Next');
  return app;
}

describe('AgencyRegistration', () => {
  it('submits the details with the uploaded file', async () => {
    const app = await launchReviewStep();
    app.api.withholdResponses('POST /agencies');

    await pressButton('Submit for verification');

    const { body } = await waitForCall(app, 'POST /agencies');
    expect(body).toEqual({
      legalName: 'Marsa Voyages',
      licenceNumber: 'TL-20418',
      authority: 'Ministry of Tourism',
      licenceFileId: 'licence-1',
    });
  });

  it('continues to Pending verification', async () => {
    const app = await launchReviewStep();
    const agency = buildAgency({ status: 'pending' });
    app.api.setResponse('POST /agencies', () => {
      app.api.setResponse('GET /me', buildAgent({ agency }));
      return agency;
    });

    await pressButton('Submit for verification');

    expect(await screen.findByText('Pending verification')).toBeOnTheScreen();
  });

  it('repeats the idempotency key after a lost response', async () => {
    const app = await launchReviewStep();
    app.api.dropResponses('POST /agencies');
    await pressButton('Submit for verification');
    await screen.findByText(/can’t reach SafarSouq/);

    await pressButton('Submit for verification');

    const firstCall = await waitForCall(app, 'POST /agencies');
    const secondCall = await waitForCall(app, 'POST /agencies', 1);
    expect(secondCall.headers).toHaveProperty(
      'idempotency-key',
      String(firstCall.headers['idempotency-key']),
    );
  });

  it('returns to the step of a field that the server refuses', async () => {
    const app = await launchReviewStep();
    app.api.setProblem('POST /agencies', {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'legalName', code: 'invalid' }],
    });

    await pressButton('Submit for verification');

    expect(
      await screen.findByHintText(/doesn’t look right/),
    ).toHaveAccessibleName('Legal name');
  });

  it('goes back a step on Android back', async () => {
    const pressAndroidBack = mockAndroidBack();
    await launchLicenceStep();

    pressAndroidBack();

    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(
      'Marsa Voyages',
    );
  });

  it('keeps the details after a restart', async () => {
    const app = await launchLicenceStep();

    await app.terminate();
    await app.launch();

    expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue(
      'Marsa Voyages',
    );
  });

  it('resubmits a rejected agency with its previous file', async () => {
    const agency = buildAgency({ status: 'rejected' });
    const app = await createTestApp({ user: buildAgent({ agency }) });
    app.api.withholdResponses('PUT /agencies/{id}');
    await app.launch('AgencyResubmission');

    await fillField('Licence number', 'TL-30000');
    await pressButton('Next');
    await screen.findByText(/you sent before/);
    await pressButton('Next');
    await pressButton('Submit for verification');

    const { body } = await waitForCall(app, 'PUT /agencies/{id}');
    expect(body).toMatchObject({
      licenceNumber: 'TL-30000',
      licenceFileId: agency.licenceFileId,
    });
  });
});
