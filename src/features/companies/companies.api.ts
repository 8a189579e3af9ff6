import { acceptInvitation, type Company, type Invitation, listInvitations } from '@/core/api';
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
