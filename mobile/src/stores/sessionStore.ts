import { create } from 'zustand';
import type { StateStorage } from 'zustand/middleware';

interface SessionState {
  token: string | null;
  userId: string | null;
  /** The business that requests act in. */
  businessId: string | null;
}

const STORAGE_KEY = 'skiffbook.session';
const SIGNED_OUT: SessionState = { token: null, userId: null, businessId: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

/** Loads the stored session, and from then on writes every change to `secureStore`. */
export async function restoreSession(secureStore: StateStorage): Promise<void> {
  // The keystore can lose its key, for example after a restore from backup. That is a sign-out.
  const storedJson = await Promise.resolve(secureStore.getItem(STORAGE_KEY)).catch(() => null);
  useSessionStore.setState(storedJson ? (JSON.parse(storedJson) as SessionState) : SIGNED_OUT);
  useSessionStore.subscribe((state) => secureStore.setItem(STORAGE_KEY, JSON.stringify(state)));
}

export function startSession(token: string, userId: string): void {
  useSessionStore.setState({ token, userId, businessId: null });
}

export function selectBusiness(businessId: string | null): void {
  useSessionStore.setState({ businessId });
}

export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT);
}
