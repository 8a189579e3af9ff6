import { replaceEqualDeep } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { SecureStorage } from '@/platform';
import {
  type ActiveSession,
  getSession,
  isCompanyStateStored,
  useCompanyStore,
  useSessionStore,
} from '@/store';

import {
  buildAccessHeaders,
  fetchAllPages,
  listCompanies,
  signOut,
  toApiError,
  type User,
} from '../api';
import { cachePersister, queryClient } from '../queries';
import { SerialExecutor } from '../serial-executor';

const SESSION_KEY = 'session';
const UNLOCK_POLL_INTERVAL_MS = 1000;

/**
 * iOS can start the app in the background before the first unlock, when the keychain is unreadable.
 * An entry that is unreadable in the foreground is lost, which is equivalent to being signed out.
 */
async function readStoredSession(storage: SecureStorage): Promise<string | null> {
  const isInForeground = AppState.currentState === 'active';
  try {
    return await storage.getItem(SESSION_KEY);
  } catch {
    if (isInForeground) {
      return null;
    }
    await new Promise((resolve) => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS));
    return readStoredSession(storage);
  }
}

/** Loads the stored session and mirrors later changes. Returns the function that stops mirroring. */
export async function restoreSession(storage: SecureStorage): Promise<() => void> {
  const json = await readStoredSession(storage);
  useSessionStore.setState(json ? JSON.parse(json) : useSessionStore.getInitialState());
  const isNewInstallation = !(await isCompanyStateStored());
  await useCompanyStore.persist.rehydrate();
  if (useCompanyStore.getState().userId !== getSession()?.user.id) {
    useCompanyStore.setState(useCompanyStore.getInitialState());
  }

  const executor = new SerialExecutor();
  const stopMirroring = useSessionStore.subscribe((state) => {
    executor
      .run(() => storage.setItem(SESSION_KEY, JSON.stringify(state)))
      .catch((error) => console.warn('cannot store the session', error));
  });
  // The iOS keychain outlives an uninstall.
  if (isNewInstallation) {
    endLocalSession();
  }
  return stopMirroring;
}

export function beginSession(session: ActiveSession): void {
  const previousUserId = getSession()?.user.id;
  if (previousUserId && previousUserId !== session.user.id) {
    endSession();
  }
  useSessionStore.setState({ session, expiredEmail: null });
}

export function storeUser(user: User): void {
  useSessionStore.setState(({ session }) =>
    session?.user.id === user.id ? { session: { ...session, user } } : {},
  );
}

/** Removes the user's data from the device. Unsent writes stay until that user signs in again. */
function clearUserData(): void {
  useCompanyStore.setState(useCompanyStore.getInitialState());
  queryClient.clear();
  void cachePersister.clearStorage();
}

/** Handles the server's refusal of `token`; a refusal of an earlier session is ignored. */
export function expireSession(token: string): void {
  const session = getSession();
  if (session?.token === token) {
    useSessionStore.setState({ session: null, expiredEmail: session.user.email });
    clearUserData();
  }
}

function endLocalSession(): void {
  useSessionStore.setState(({ session, tokensToRevoke }) => ({
    session: null,
    tokensToRevoke: session ? [...tokensToRevoke, session.token] : tokensToRevoke,
  }));
  clearUserData();
}

/** Signs out at once. Offline, the server revokes the token when the connection returns. */
export function endSession(): void {
  endLocalSession();
  void revokeEndedSessions();
}

export async function revokeEndedSessions(): Promise<void> {
  for (const token of useSessionStore.getState().tokensToRevoke) {
    const isRevoked = await signOut({ headers: buildAccessHeaders(token) }).then(
      () => true,
      (error) => toApiError(error).code === 'unauthenticated',
    );
    if (isRevoked) {
      useSessionStore.setState(({ tokensToRevoke }) => ({
        tokensToRevoke: tokensToRevoke.filter((pending) => pending !== token),
      }));
    }
  }
}

/** Reloads the user's companies with their permissions, and selects the only one. */
export async function refreshCompanies(): Promise<void> {
  const session = getSession();
  if (!session) {
    return;
  }
  const previous = useCompanyStore.getState().companies;
  const fetched = await fetchAllPages((page) => listCompanies(page));
  if (getSession()?.token !== session.token) {
    return;
  }
  const { companies: current, selectedCompanyId } = useCompanyStore.getState();
  const companies = replaceEqualDeep(current, fetched);
  if (current !== previous && companies !== current) {
    // The list changed during the request, so this response may be the older one.
    return refreshCompanies();
  }
  const selected =
    companies.length === 1 ? companies[0] : companies.find(({ id }) => id === selectedCompanyId);
  useCompanyStore.setState({
    userId: session.user.id,
    companies,
    selectedCompanyId: selected?.id ?? null,
  });
}

/** For background refreshes, where the next reconnect repeats a failed one. */
export function refreshCompaniesSilently(): Promise<void> {
  return refreshCompanies().catch(() => undefined);
}
