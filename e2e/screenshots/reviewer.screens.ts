import { readFile } from 'node:fs/promises';
import type { LicenceFile } from '../../src/types/api.generated';
import {
  buildUploadForm,
  capture,
  clickButton,
  createPendingAgency,
  createTraveller,
  createVerifiedAgency,
  failApi,
  goOffline,
  postTripRequest,
  reviewer,
  stallApi,
  submitOffer,
  test,
  updateAgencyStatus,
  type TestAgent,
} from '../support';
import { LICENCE_PHOTO_PATH, openAgencyReview } from '../support/onboarding';

/** An agency that was rejected once, and resubmitted a photo with another agency's number. */
async function createResubmittedAgency(): Promise<TestAgent> {
  const { licenceNumber, authority } = (await createVerifiedAgency()).agency;
  const legalName = 'Al Rahhala International Travel and Tourism';
  const agent = await createPendingAgency({ legalName });
  await updateAgencyStatus(agent, {
    status: 'rejected',
    reason: 'The scan is cut off. Please send the whole page.',
  });
  const photo = {
    name: 'licence.png',
    mimeType: 'image/png',
    buffer: await readFile(LICENCE_PHOTO_PATH),
  };
  const licenceFile = await agent.api.post<LicenceFile>(
    '/licence-files',
    buildUploadForm(photo),
  );
  await agent.api.put(`/agencies/${agent.agency.id}`, {
    legalName,
    licenceNumber,
    authority,
    licenceFileId: licenceFile.id,
  });
  return agent;
}

test('agencies list', async ({ openApp, t }) => {
  const page = await openApp(reviewer);
  await page.getByText('Lotus Gate Travel').waitFor();
  const resumeApi = await stallApi(page, '/agencies*');
  await page.getByRole('tab', { name: t('agency:status.verified') }).click();
  await capture(page, 'reviewer-list-loading');

  await resumeApi();
  await page.getByLabel(t('errors:loading')).waitFor({ state: 'hidden' });
  await capture(page, 'reviewer-list');

  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText(t('reviewer:search.emptyTitle')).waitFor();
  await capture(page, 'reviewer-list-no-match');

  await clickButton(page, t('reviewer:search.clear'));
  await failApi(page, '/agencies*');
  await page.getByRole('tab', { name: t('agency:status.rejected') }).click();
  await page.getByText(t('components:errorTitle')).waitFor();
  await capture(page, 'reviewer-list-error');
});

test('agency review', async ({ openApp, t }) => {
  const agent = await createResubmittedAgency();
  const page = await openApp(reviewer);
  await openAgencyReview(page, agent.email, agent.agency.legalName);
  const licencePreview = page.getByLabel(t('agency:licenceFile'));
  await licencePreview.waitFor();
  await capture(page, 'reviewer-review');

  await page.getByText('The scan is cut off').scrollIntoViewIfNeeded();
  await capture(page, 'reviewer-review-history');

  await clickButton(page, t('reviewer:reject.action'));
  await clickButton(page, t('reviewer:reject.confirm'));
  await capture(page, 'reviewer-reject');

  await clickButton(page, t('components:notNow'));
  await clickButton(page, t('reviewer:approve.action'));
  await capture(page, 'reviewer-approve');
});

test('suspension', async ({ openApp, t }) => {
  const agent = await createVerifiedAgency();
  await submitOffer(agent, await postTripRequest(await createTraveller()));
  const page = await openApp(reviewer);
  await openAgencyReview(page, agent.email, agent.agency.legalName);
  await page.getByText(t('reviewer:review.applicant')).waitFor();
  const goOnline = await goOffline(page);
  await capture(page, 'reviewer-review-offline');

  await goOnline();
  await clickButton(page, t('reviewer:suspend.action'));
  await capture(page, 'reviewer-suspend');
});

test('deletion requests', async ({ openApp, t }) => {
  const page = await openApp(reviewer);
  const deletionsTab = page.getByRole('tab', {
    name: t('navigation:Deletions'),
  });
  // Other tests share the server and queue deletions of their own.
  await page.route(
    '/api/deletion-requests*',
    route => route.fulfill({ json: { items: [], nextCursor: null } }),
    { times: 1 },
  );
  await deletionsTab.click();
  await page.getByText(t('reviewer:deletions.emptyTitle')).waitFor();
  await capture(page, 'reviewer-deletions-empty');

  await (await createTraveller()).api.delete('/me');
  const agent = await createVerifiedAgency();
  await agent.api.delete('/me');
  await page.reload();
  await deletionsTab.click();
  const completeButton = page.getByRole('button', { name: agent.email });
  await completeButton.waitFor();
  await capture(page, 'reviewer-deletions');

  await completeButton.click();
  await capture(page, 'reviewer-deletions-confirm');
});
