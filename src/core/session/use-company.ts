import { useState } from 'react';

import { useSelectedCompany } from '@/store';

import type { Company } from '../api';

/**
 * Returns the selected company, for screens that exist only inside one. It keeps the last value
 * while such a screen animates out after a sign-out.
 */
export function useCompany(): Company {
  const selectedCompany = useSelectedCompany();
  const [lastCompany, setLastCompany] = useState(selectedCompany);
  if (selectedCompany && selectedCompany !== lastCompany) {
    setLastCompany(selectedCompany);
  }
  const company = selectedCompany ?? lastCompany;
  if (!company) {
    throw new Error('useCompany requires a selected company.');
  }
  return company;
}
