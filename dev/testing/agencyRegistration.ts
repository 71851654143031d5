import { screen } from '@testing-library/react-native';
import type { PickedFile } from '../../src/services/filePicker.service';
import { createTestApp, type TestApp } from './createTestApp';
import { buildLicenceFile } from './fixtures/review';
import { buildAgent } from './fixtures/users';
import { fillField, pressButton } from './userActions';

/** Starts a new agent's registration and completes its first step. */
export async function launchLicenceStep(): Promise<TestApp> {
  const user = buildAgent({
    setupStep: 'agency',
    agencyId: undefined,
    agency: undefined,
  });
  const app = await createTestApp({ user });
  app.api.setResponse('POST /licence-files', buildLicenceFile());
  await app.launch();
  await fillField('Legal name', 'Marsa Voyages');
  await fillField('Licence number', 'TL-20418');
  await fillField('Issuing authority', 'Ministry of Tourism');
  await pressButton('Next');
  await screen.findByText('Add your licence');
  return app;
}

export function buildPickedLicence(
  overrides?: Partial<PickedFile>,
): PickedFile {
  const { fileName, mime, size } = buildLicenceFile();
  return {
    fileName,
    mime,
    size,
    formPart: new Blob(['%PDF-1.4']),
    ...overrides,
  };
}

export async function pickLicence(
  app: TestApp,
  file = buildPickedLicence(),
): Promise<void> {
  jest
    .spyOn(app.dependencies.filePicker, 'pickDocument')
    .mockResolvedValue(file);
  await pressButton('Add your licence');
  await pressButton('Choose a PDF or file');
}
