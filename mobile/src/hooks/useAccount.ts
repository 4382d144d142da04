import { createContext, useContext } from 'react';
import type { Account, Business, Membership, Permission } from '@/types/models';

export interface ActiveAccount extends Account {
  /** The membership of the selected business. */
  membership: Membership | undefined;
}

export const AccountContext = createContext<ActiveAccount | undefined>(undefined);

export function useAccount(): ActiveAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useMembership(): Membership {
  const { membership } = useAccount();
  if (!membership) throw new Error('useMembership requires a selected business');
  return membership;
}

export function useBusiness(): Business {
  return useMembership().business;
}

export function usePermission(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}
