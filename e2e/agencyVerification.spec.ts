import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  buildPdfFile,
  clickButton,
  createAuthorizedApi,
  createPendingAgency,
  createTraveller,
  createUniqueEmail,
  expect,
  fillField,
  postTripRequest,
  reviewer,
  submitOffer,
  test,
  type TestUser,
  type Translate,
} from './support';
import {
  completeProfile,
  createAccount,
  enterEmailCode,
  fillAgencyDetails,
  openAgencyReview,
  pickDocument,
} from './support/onboarding';

const LEGAL_NAME = 'Wadi Journeys';
const LICENCE_FILE_NAME = 'رخصة.pdf';

/** Goes through every screen from the first slide to "Pending verification". */
async function registerAgency(page: Page, t: Translate): Promise<TestUser> {
  const credentials = { email: createUniqueEmail(), password: randomUUID() };
  await createAccount(page, t, 'agent', credentials);
  await enterEmailCode(page, t, credentials.email);
  await completeProfile(page, t);
  await fillAgencyDetails(page, t, {
    legalName: LEGAL_NAME,
    licenceNumber: randomUUID(),
    authority: 'Civil Aviation Authority',
  });
  await clickButton(page, 'Next');
  await clickButton(page, 'Add your licence');
  await pickDocument(page, t, buildPdfFile(LICENCE_FILE_NAME));
  await page.getByText('Uploaded', { exact: true }).waitFor();
  await clickButton(page, 'Next');
  await clickButton(page, 'Submit for verification');
  await page.getByRole('heading', { name: 'Market' }).waitFor();
  return { ...credentials, api: createAuthorizedApi(credentials) };
}

test('acceptance 3: a new agency sees "Pending verification" and no requests', async ({
  openApp,
  t,
}) => {
  await postTripRequest(await createTraveller());
  const page = await openApp();

  const agent = await registerAgency(page, t);

  await expect(page.getByText('Pending verification')).toBeVisible();
  await expect(page.getByText('Make offer', { exact: true })).toHaveCount(0);
  await expect(agent.api.get('/market')).rejects.toMatchObject({ status: 403 });
});

test('acceptance 12: suspending an agency shows its offer as withdrawn', async ({
  openApp,
  t,
}) => {
  const agent = await registerAgency(await openApp(), t);
  const reviewerPage = await openApp(reviewer);
  await openAgencyReview(reviewerPage, agent.email, LEGAL_NAME);
  await clickButton(reviewerPage, 'Approve');
  await clickButton(reviewerPage, 'Approve agency');
  await reviewerPage.getByRole('button', { name: 'Suspend' }).waitFor();
  const traveller = await createTraveller();
  await submitOffer(agent, await postTripRequest(traveller));
  const travellerPage = await openApp(traveller);
  await travellerPage.getByRole('button', { name: /Dubai/ }).click();
  const offerCard = travellerPage.getByRole('button', { name: LEGAL_NAME });
  await expect(offerCard).toContainText('£1,236');

  await clickButton(reviewerPage, 'Suspend');
  await reviewerPage.getByText('This withdraws 1 live offer.').waitFor();
  await clickButton(reviewerPage, 'Suspend agency');

  await expect(offerCard).toContainText('Withdrawn');
});

test('a licence keeps its Arabic file name from upload to download', async ({
  openApp,
  t,
}) => {
  const agent = await registerAgency(await openApp(), t);
  const reviewerPage = await openApp(reviewer);
  await openAgencyReview(reviewerPage, agent.email, LEGAL_NAME);

  const download = reviewerPage.waitForEvent('download');
  await clickButton(reviewerPage, 'Open');

  expect((await download).suggestedFilename()).toBe(LICENCE_FILE_NAME);
});

test('a rejected agency reads the reason without a refresh, and resubmits', async ({
  openApp,
}) => {
  const agent = await createPendingAgency();
  const agentPage = await openApp(agent);
  await agentPage.getByText('Pending verification').waitFor();
  const reviewerPage = await openApp(reviewer);
  await openAgencyReview(reviewerPage, agent.email, agent.agency.legalName);

  await clickButton(reviewerPage, 'Reject');
  await fillField(reviewerPage, 'Reason', 'The number has a digit missing.');
  await clickButton(reviewerPage, 'Reject agency');
  await agentPage.getByText('The number has a digit missing.').waitFor();
  await clickButton(agentPage, 'Correct and resubmit');
  await fillField(agentPage, 'Licence number', 'ATOL-700142');
  await clickButton(agentPage, 'Next');
  await agentPage.getByText('The licence you sent before').waitFor();
  await clickButton(agentPage, 'Next');
  await clickButton(agentPage, 'Submit for verification');

  await expect(agentPage.getByText('Pending verification')).toBeVisible();
  await expect(agentPage.getByText('ATOL-700142')).toBeVisible();
});
