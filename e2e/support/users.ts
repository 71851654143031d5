import { randomUUID } from 'node:crypto';
import accounts from '../../dev/accounts.json';
import type {
  Agency,
  AgencyInput,
  AgencyStatusInput,
  LicenceFile,
  ProfileInput,
  Session,
  SignUpRole,
} from '../../src/types/api.generated';
import { anonymousApi, createAuthorizedApi } from './apiClient';
import type { ApiClient, Credentials } from './apiClient';
import { getLatestEmailCode } from './emails';
import { buildPdfFile, buildUploadForm } from './files';

export interface TestUser extends Credentials {
  api: ApiClient;
}

export interface TestAgent extends TestUser {
  agency: Agency;
}

const reviewerAccount = accounts.find(({ role }) => role === 'reviewer')!;

export const reviewer: TestUser = {
  ...reviewerAccount,
  api: createAuthorizedApi(reviewerAccount),
};

export function createUniqueEmail(): string {
  return `user.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account whose email address is not verified yet. */
export async function signUp(role: SignUpRole): Promise<TestUser> {
  const credentials = { email: createUniqueEmail(), password: randomUUID() };
  const { accessToken } = await anonymousApi.post<Session>('/auth/signup', {
    ...credentials,
    role,
  });
  return { ...credentials, api: createAuthorizedApi(credentials, accessToken) };
}

/** Creates an account with a verified email address and a profile. */
export async function createUser(
  role: SignUpRole,
  profile: Partial<ProfileInput> = {},
): Promise<TestUser> {
  const user = await signUp(role);
  const code = await getLatestEmailCode(user.email);
  await user.api.post('/auth/verify-email', { code });
  await user.api.put('/me/profile', {
    name: 'Layla Haddad',
    givenName: 'Layla',
    country: 'GB',
    ...profile,
  });
  return user;
}

export function createTraveller(
  profile?: Partial<ProfileInput>,
): Promise<TestUser> {
  return createUser('traveller', profile);
}

export async function createPendingAgency(
  overrides: Partial<AgencyInput> = {},
): Promise<TestAgent> {
  const agent = await createUser('agent', {
    name: 'Omar Nasser',
    givenName: 'Omar',
  });
  const licenceFile = await agent.api.post<LicenceFile>(
    '/licence-files',
    buildUploadForm(buildPdfFile('licence.pdf')),
  );
  const agency = await agent.api.post<Agency>('/agencies', {
    legalName: 'Marsa Voyages',
    licenceNumber: `ATOL-${randomUUID().slice(0, 6).toUpperCase()}`,
    authority: 'Civil Aviation Authority',
    licenceFileId: licenceFile.id,
    ...overrides,
  });
  return { ...agent, agency };
}

export async function createVerifiedAgency(
  overrides?: Partial<AgencyInput>,
): Promise<TestAgent> {
  const agent = await createPendingAgency(overrides);
  const agency = await updateAgencyStatus(agent, { status: 'verified' });
  return { ...agent, agency };
}

export function updateAgencyStatus(
  { agency }: TestAgent,
  decision: AgencyStatusInput,
): Promise<Agency> {
  return reviewer.api.patch(`/agencies/${agency.id}/status`, decision);
}
