import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildPickedLicence,
  launchLicenceStep,
  pickLicence,
} from '../../../dev/testing/agencyRegistration';
import { buildLicenceFile } from '../../../dev/testing/fixtures/review';
import { waitForCall } from '../../../dev/testing/recordings';
import { pressButton } from '../../../dev/testing/userActions';
import { PermissionDeniedError } from '../../services/filePicker.service';

const UPLOAD_ROUTE = 'POST /licence-files';

describe('LicenceStep', () => {
  it('requires a file', async () => {
    await launchLicenceStep();

    await pressButton('Next');

    expect(
      await screen.findByText('Add your licence to continue.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Choose a PDF or file', 'pickDocument'],
    ['Choose a photo', 'pickLibraryPhoto'],
    ['Take a photo', 'takePhoto'],
  ] as const)(
    'uploads the file from "%s" under its own name',
    async (label, method) => {
      const app = await launchLicenceStep();
      jest
        .spyOn(app.dependencies.filePicker, method)
        .mockResolvedValue(buildPickedLicence({ fileName: 'رخصة.pdf' }));

      await pressButton('Add your licence');
      await pressButton(label);

      expect((await waitForCall(app, UPLOAD_ROUTE)).body).toContain('رخصة.pdf');
    },
  );

  it('disables Next while the file uploads', async () => {
    const app = await launchLicenceStep();
    app.api.withholdResponses(UPLOAD_ROUTE);

    await pickLicence(app);
    await screen.findByRole('progressbar', { name: 'Uploading' });

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('retries a failed upload without picking again', async () => {
    const app = await launchLicenceStep();
    app.api.dropResponses(UPLOAD_ROUTE);
    await pickLicence(app);
    await screen.findByText('Not uploaded');
    app.api.setResponse(UPLOAD_ROUTE, buildLicenceFile());

    await pressButton('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it.each([
    ['unsupported_file_type', /isn’t a PDF or a photo/],
    ['file_empty', /file is empty/],
  ] as const)('names the cause of %s', async (code, expected) => {
    const app = await launchLicenceStep();
    app.api.setProblem(UPLOAD_ROUTE, {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'file', code }],
    });

    await pickLicence(app);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const app = await launchLicenceStep();

    await pickLicence(app, buildPickedLicence({ size: 20 * 1024 * 1024 + 1 }));
    await screen.findByText(/larger than 20 MB/);

    expect(app.api.getCalls(UPLOAD_ROUTE)).toEqual([]);
  });

  it('opens Settings when the camera permission is denied', async () => {
    const app = await launchLicenceStep();
    jest
      .spyOn(app.dependencies.filePicker, 'takePhoto')
      .mockRejectedValue(new PermissionDeniedError('camera'));
    await pressButton('Add your licence');
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
