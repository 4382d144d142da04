import { type Account, callApi, createAccountFixture } from './api';
import { readEmailedCode } from './mail';

type Role = 'guide' | 'mate';

export function createInviteFixture(owner: Account, email: string, role: Role = 'mate') {
  return callApi(owner, 'POST', '/invites', { email, role, canEditWebsite: false });
}

export async function verifyEmail(account: Account) {
  const code = await readEmailedCode(account.email, /^Verify/);
  await callApi(account, 'POST', '/auth/verify-email', { code });
}

/** The guide Alex Moreno or the mate Jo Tran, without the website permission. */
export async function createMemberFixture(owner: Account, role: Role): Promise<Account> {
  const account = await createAccountFixture(role === 'guide' ? 'Alex Moreno' : 'Jo Tran');
  await verifyEmail(account);
  const invite = await createInviteFixture(owner, account.email, role);
  await callApi(account, 'POST', `/invites/${invite.id}/accept`);
  return { ...account, businessId: owner.businessId };
}
