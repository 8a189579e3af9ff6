import {
  acceptInvitation,
  type Company,
  getCompany,
  type Invitation,
  listInvitations,
  type Module,
  updateCompany,
} from '@/core/api';
import { translate } from '@/core/i18n';
import { defineCollectionQuery } from '@/core/queries';
import { selectCompany, showSnackbar, storeCompany } from '@/store';

export const invitationsQuery = defineCollectionQuery<Invitation>({
  name: 'invitations',
  fetchPage: (_, page, options) => listInvitations(page, options),
  shouldPersist: () => false,
});

export function enterCompany(company: Company): void {
  storeCompany(company);
  selectCompany(company.id);
}

export async function joinCompany(invitationId: string): Promise<void> {
  const company = await acceptInvitation(invitationId);
  enterCompany(company);
  showSnackbar(translate('companies.joined', { name: company.name }));
}

/** The request replaces the whole list, so it starts from the server's list and not a cached one. */
export async function setModuleEnabled(
  companyId: string,
  module: Module,
  isEnabled: boolean,
): Promise<void> {
  const otherModules = (await getCompany(companyId)).modules.filter((other) => other !== module);
  const modules = isEnabled ? [...otherModules, module] : otherModules;
  storeCompany(await updateCompany(companyId, { modules }));
}
