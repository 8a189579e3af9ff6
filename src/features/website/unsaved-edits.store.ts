/** The editor's unsaved fields, kept on the device under one key per user, company and page. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { translate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { showSnackbar, useUser } from '@/store';

import type { PageValues } from './website.schema';

const KEY_PREFIX = 'page-edits:';

type UnsavedEdits = Partial<PageValues>;

interface UnsavedEditsState {
  isLoaded: boolean;
  editsByKey: Record<string, UnsavedEdits | undefined>;
}

export const useUnsavedEditsStore = create<UnsavedEditsState>(() => ({
  isLoaded: false,
  editsByKey: {},
}));

async function readStoredEdits(): Promise<UnsavedEditsState['editsByKey']> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(
    entries.map(([key, json]) => [key, json ? JSON.parse(json) : undefined]),
  );
}

/** Starts loading the stored edits. Returns the function that drops them from memory. */
export function loadUnsavedEdits(): () => void {
  void readStoredEdits()
    .then((editsByKey) => useUnsavedEditsStore.setState({ editsByKey }))
    .catch((error) => console.warn('cannot read the unsaved page edits', error))
    .finally(() => useUnsavedEditsStore.setState({ isLoaded: true }));
  return () => useUnsavedEditsStore.setState(useUnsavedEditsStore.getInitialState());
}

/** Returns the function that builds a page's key. `undefined` names the page not yet created. */
export function useEditsKeyBuilder(): (pageId: string | undefined) => string {
  const userId = useUser()?.id;
  const companyId = useCompany().id;
  return (pageId) => `${KEY_PREFIX}${userId}:${companyId}:${pageId ?? 'new'}`;
}

export function useHasUnsavedEdits(pageId: string | undefined): boolean {
  const key = useEditsKeyBuilder()(pageId);
  return useUnsavedEditsStore(({ editsByKey }) => editsByKey[key] !== undefined);
}

export function getUnsavedEdits(key: string): UnsavedEdits | undefined {
  return useUnsavedEditsStore.getState().editsByKey[key];
}

/** Replaces the edits under `key`; an empty object removes them. */
export function storeUnsavedEdits(key: string, edits: UnsavedEdits): void {
  const isEmpty = Object.keys(edits).length === 0;
  useUnsavedEditsStore.setState(({ editsByKey }) => ({
    editsByKey: { ...editsByKey, [key]: isEmpty ? undefined : edits },
  }));
  const operation = isEmpty
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(edits));
  operation.catch(() => showSnackbar(translate('errors.storage_failed')));
}

export function discardUnsavedEdits(key: string): void {
  storeUnsavedEdits(key, {});
}
