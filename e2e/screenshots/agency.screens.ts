import {
  capture,
  clickButton,
  createPendingAgency,
  createTraveller,
  createUser,
  createVerifiedAgency,
  failApi,
  postTripRequest,
  stallApi,
  submitOffer,
  test,
  updateAgencyStatus,
} from '../support';
import {
  fillAgencyDetails,
  LICENCE_PHOTO_PATH,
  pickDocument,
} from '../support/onboarding';

const AGENCY = {
  legalName: 'Al Rahhala International Travel and Tourism LLC',
  licenceNumber: 'DXB-20418',
  authority: 'Dubai Department of Economy and Tourism',
};

test('agency registration', async ({ openApp, t }) => {
  const page = await openApp(await createUser('agent'));
  await clickButton(page, t('common:next'));
  await capture(page, 'agency-details-invalid');

  await fillAgencyDetails(page, t, AGENCY);
  await capture(page, 'agency-details');

  await clickButton(page, t('common:next'));
  await capture(page, 'agency-licence');

  await clickButton(page, t('agency:upload.add'));
  await capture(page, 'agency-licence-source');

  // The browser context denies every permission that the config does not grant.
  await clickButton(page, t('components:fileSource.takePhoto'));
  await page.getByText(t('components:fileSource.failure.camera')).waitFor();
  await capture(page, 'agency-licence-camera-denied');

  const restoreApi = await failApi(page, '/licence-files');
  await pickDocument(page, t, LICENCE_PHOTO_PATH);
  await page.getByText(t('agency:upload.failed')).waitFor();
  await capture(page, 'agency-licence-failed');

  await restoreApi();
  const resumeApi = await stallApi(page, '/licence-files');
  await clickButton(page, t('common:retry'));
  await capture(page, 'agency-licence-uploading');

  await resumeApi();
  await page.getByText(t('agency:upload.uploaded'), { exact: true }).waitFor();
  await capture(page, 'agency-licence-uploaded');

  await clickButton(page, t('common:next'));
  await capture(page, 'agency-summary');
});

test('agency status', async ({ openApp, t }) => {
  const agent = await createPendingAgency(AGENCY);
  const page = await openApp(agent);
  await page.getByText(t('agency:pending.title')).waitFor();
  await capture(page, 'agency-pending');

  await updateAgencyStatus(agent, {
    status: 'rejected',
    reason: 'This licence expired in December. Please send the renewed one.',
  });
  await page.getByText(t('agency:rejected.resubmit')).waitFor();
  await page.reload();
  await page.getByText(t('agency:rejected.resubmit')).waitFor();
  await capture(page, 'agency-rejected');

  await clickButton(page, t('agency:rejected.resubmit'));
  await capture(page, 'agency-resubmit');
});

test('suspended agency', async ({ openApp, t }) => {
  const agent = await createVerifiedAgency();
  await updateAgencyStatus(agent, {
    status: 'suspended',
    reason: 'The authority has revoked this licence.',
  });
  const page = await openApp(agent);
  await page.getByText(t('agency:suspended.message')).waitFor();
  await capture(page, 'agency-suspended');
});

test('agency profile', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const offer = await submitOffer(agent, await postTripRequest(traveller));
  const page = await openApp(traveller);
  await page.getByText(t('requests:newRequest')).waitFor();
  await page.goto(`/#safarsouq://requests/${offer.requestId}`);
  const agencyButton = page.getByRole('button', {
    name: agent.agency.legalName,
  });
  await agencyButton.click();
  await page.getByText(offer.changeTerms).waitFor();

  const resumeApi = await stallApi(page, '/agencies/*/profile');
  await agencyButton.click();
  await capture(page, 'agency-profile-loading');

  await resumeApi();
  await page.getByText(t('agency:profile.checkedTitle')).waitFor();
  await capture(page, 'agency-profile');

  await updateAgencyStatus(agent, { status: 'suspended' });
  await clickButton(page, t('common:back'));
  await agencyButton.click();
  await page.getByText(t('agency:profile.suspendedTitle')).waitFor();
  await capture(page, 'agency-profile-suspended');
});
