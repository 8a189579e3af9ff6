import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import {
  Badge,
  Button,
  EmptyState,
  ErrorState,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Skeleton,
} from '@/components';
import { type Company, type Invitation, toApiError } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { refreshCompanies } from '@/core/session';
import { confirmSignOut } from '@/features/auth';
import { selectCompany, useCompanyStore, useSelectedCompany, useUser } from '@/store';

import { invitationsQuery, joinCompany } from '../companies.api';
import { SECTOR_ICONS } from '../components/CompanyFields';

export function CompanyPickerScreen() {
  const t = useTranslate();
  const companies = useCompanyStore((state) => state.companies);
  const isInCompany = useSelectedCompany() !== undefined;
  const invitations = useCollection(invitationsQuery, undefined);
  const refresh = useMutation({
    mutationFn: () => Promise.all([refreshCompanies(), invitations.refetch()]),
  });
  const refreshOnMount = useEffectEvent(() => refresh.mutate());
  useEffect(() => refreshOnMount(), []);

  return (
    <Screen
      title={t('companies.pickerTitle')}
      subtitle={useUser()?.email}
      hasBackButton={isInCompany}
    >
      <ScrollContent onRefresh={refresh.mutateAsync}>
        {companies && <CompanyChoices companies={companies} invitations={invitations.data ?? []} />}
        {!companies &&
          (refresh.error ? (
            <ErrorState error={toApiError(refresh.error)} onRetry={refresh.mutate} />
          ) : (
            <Skeleton rowCount={2} />
          ))}
        {!isInCompany && (
          <Button variant="plain" label={t('auth.signOut')} onPress={confirmSignOut} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function CompanyChoices({
  companies,
  invitations,
}: {
  companies: Company[];
  invitations: Invitation[];
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const email = useUser()?.email ?? '';
  const selectedId = useSelectedCompany()?.id;
  const join = useOnlineAction(joinCompany);
  const isEmpty = companies.length + invitations.length === 0;
  const createButton = (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon="add"
      label={t('companies.create')}
      onPress={() => navigation.navigate('NewCompany')}
    />
  );

  if (isEmpty) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('companies.emptyTitle')}
        message={t('companies.emptyMessage', { email })}
      >
        {createButton}
      </EmptyState>
    );
  }
  return (
    <>
      {invitations.length > 0 && (
        <>
          <SectionTitle title={t('companies.invitations')} />
          <RowGroup>
            {invitations.map(({ id, companyName, role }) => (
              <Row
                key={id}
                icon="mail-unread-outline"
                iconColor="transport"
                title={companyName}
                subtitle={t(`roles.${role}`)}
                badge={<Badge label={t('companies.join')} />}
                trailing={null}
                isDisabled={join.isRunning}
                onPress={() => join.run(id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {companies.length > 0 && (
        <>
          <SectionTitle title={t('companies.memberships')} />
          <RowGroup>
            {companies.map(({ id, name, sector, role }) => (
              <Row
                key={id}
                icon={SECTOR_ICONS[sector]}
                title={name}
                subtitle={t(`roles.${role}`)}
                isSelected={selectedId ? id === selectedId : undefined}
                onPress={() => (id === selectedId ? navigation.goBack() : selectCompany(id))}
              />
            ))}
          </RowGroup>
        </>
      )}
      {createButton}
    </>
  );
}
