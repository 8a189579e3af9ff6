import { create } from 'zustand';

import type { User } from '@/core/api';

export interface ActiveSession {
  token: string;
  user: User;
}

interface SessionState {
  session: ActiveSession | null;
  /** Tokens of sessions that ended on this device and that the server has yet to revoke. */
  tokensToRevoke: string[];
  /** The address of a session that the server ended, for the sign-in screen. */
  expiredEmail: string | null;
}

/** Persisted in secure storage by `core/session`. */
export const useSessionStore = create<SessionState>(() => ({
  session: null,
  tokensToRevoke: [],
  expiredEmail: null,
}));

export function getSession(): ActiveSession | null {
  return useSessionStore.getState().session;
}

export function useUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}
