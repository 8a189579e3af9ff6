/** Creates accounts on a local backend through the public API and the local inbox. */

import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildAccessHeaders,
  type Company,
  createCompany,
  inviteMember,
  type NewCompany,
  type RequestOptions,
  requestSignIn,
  type Role,
  updateProfile,
  type User,
  verifySignIn,
} from '@/core/api';

import { getLocalUrl } from './ports';

const MAIL_TIMEOUT_MS = 20_000;

export interface Person {
  email: string;
  name: string;
}

export interface Account {
  user: User;
  token: string;
  /** Pass this as the last argument of a generated operation to act as this account. */
  api: RequestOptions;
}

export interface Member extends Account {
  companyId: string;
  membershipId: string;
}

export interface InboxMail {
  id: string;
  to: { address: string }[];
  subject: string;
  html: string;
  text: string;
}

export async function listMails(basePort: number, recipient: string): Promise<InboxMail[]> {
  const mails: InboxMail[] = await (
    await fetch(`${getLocalUrl(basePort, 'inbox')}/api/email`)
  ).json();
  return mails.filter((mail) => mail.to[0]?.address === recipient);
}

/** Waits for a mail to `recipient` whose text contains `textPart`, and removes it from the inbox. */
export async function takeMail(
  basePort: number,
  recipient: string,
  textPart: string,
): Promise<InboxMail> {
  for (const deadline = Date.now() + MAIL_TIMEOUT_MS; Date.now() < deadline; await sleep(50)) {
    const mail = (await listMails(basePort, recipient)).find(({ text }) => text.includes(textPart));
    if (mail) {
      await fetch(`${getLocalUrl(basePort, 'inbox')}/api/email/${mail.id}`, { method: 'DELETE' });
      return mail;
    }
  }
  throw new Error(`no mail to ${recipient} containing "${textPart}" within ${MAIL_TIMEOUT_MS} ms`);
}

export async function takeSignInCode(basePort: number, email: string): Promise<string> {
  return (await takeMail(basePort, email, '/links/sign-in')).subject.replace(/\D/g, '');
}

export async function signIn(basePort: number, { email, name }: Person): Promise<Account> {
  const baseURL = getLocalUrl(basePort, 'api');
  await requestSignIn({ email }, { baseURL, proxy: false });
  const { token } = await verifySignIn(
    { email, code: await takeSignInCode(basePort, email), deviceName: 'Development script' },
    { baseURL, proxy: false },
  );
  const api: RequestOptions = { baseURL, proxy: false, headers: buildAccessHeaders(token) };
  return { user: await updateProfile({ displayName: name }, api), token, api };
}

export function buildMember(
  account: Account,
  { id, membershipId }: Pick<Company, 'id' | 'membershipId'>,
): Member {
  return {
    ...account,
    companyId: id,
    membershipId,
    api: { ...account.api, headers: buildAccessHeaders(account.token, id) },
  };
}

/** Returns `account` as the administrator of the new company. */
export async function registerCompany(account: Account, company: NewCompany): Promise<Member> {
  return buildMember(account, await createCompany(company, account.api));
}

export async function addMember(
  basePort: number,
  admin: Member,
  person: Person,
  role: Role,
): Promise<Member> {
  const membership = await inviteMember({ email: person.email, role }, admin.api);
  await takeMail(basePort, person.email, '/links/invitation');
  return buildMember(await signIn(basePort, person), {
    id: admin.companyId,
    membershipId: membership.id,
  });
}
