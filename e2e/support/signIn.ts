import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createHttpClient, parseSignInMail, type DevApi, type SignInMail } from '../../dev/devApi';
import { API_URL } from './addresses';

export function createEmailAddress(): string {
  return `lena@${randomUUID().slice(0, 8)}.example`;
}

export async function readSignInMail(devApi: DevApi, email: string): Promise<SignInMail> {
  const [mail] = await devApi.listMail(email);
  const signInMail = mail && parseSignInMail(mail);
  expect(signInMail, `The newest mail to ${email}`).toBeTruthy();
  return signInMail!;
}

export async function requestSignInMail(devApi: DevApi, email: string): Promise<SignInMail> {
  await createHttpClient(API_URL).post('/auth/email', { email });
  return readSignInMail(devApi, email);
}
