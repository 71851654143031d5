import { anonymousApi } from './apiClient';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  code?: string;
}

/** Sends the queued mail, then returns what `address` has received, oldest first. */
export function listEmails(address: string): Promise<Email[]> {
  return anonymousApi.get(`/dev/emails?to=${encodeURIComponent(address)}`);
}

export async function getLatestEmailCode(address: string): Promise<string> {
  const code = (await listEmails(address)).at(-1)?.code;
  if (!code) {
    throw new Error(`the latest email to ${address} has no code`);
  }
  return code;
}
