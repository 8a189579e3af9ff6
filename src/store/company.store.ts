import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Company, Permission } from '@/core/api';

interface CompanyState {
  /** The user whose companies these are. */
  userId: string | null;
  /** `null` until the first response for this user. */
  companies: Company[] | null;
  selectedCompanyId: string | null;
}

const STORAGE_KEY = 'companies';

export const useCompanyStore = create<CompanyState>()(
  persist((): CompanyState => ({ userId: null, companies: null, selectedCompanyId: null }), {
    name: STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** False until the first start of this installation has stored the state. */
export async function isCompanyStateStored(): Promise<boolean> {
  return (await AsyncStorage.getItem(STORAGE_KEY)) !== null;
}

function findSelectedCompany(state: CompanyState): Company | undefined {
  return state.companies?.find((company) => company.id === state.selectedCompanyId);
}

export function getSelectedCompany(): Company | undefined {
  return findSelectedCompany(useCompanyStore.getState());
}

export function useSelectedCompany(): Company | undefined {
  return useCompanyStore(findSelectedCompany);
}

export function selectCompany(companyId: string): void {
  useCompanyStore.setState({ selectedCompanyId: companyId });
}

/** Adds `company` to the list, or replaces its earlier version. */
export function storeCompany(company: Company): void {
  useCompanyStore.setState(({ companies }) => ({
    companies: companies?.some(({ id }) => id === company.id)
      ? companies.map((stored) => (stored.id === company.id ? company : stored))
      : [...(companies ?? []), company],
  }));
}

export function usePermission(permission: Permission): boolean {
  return useCompanyStore(
    (state) => findSelectedCompany(state)?.permissions.includes(permission) ?? false,
  );
}
