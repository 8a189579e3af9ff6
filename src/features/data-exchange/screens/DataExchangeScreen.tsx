import { Fragment, useState } from 'react';

import {
  Notice,
  OfflineNotice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  SegmentedControl,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { useIsOffline } from '@/store';

import { UnavailableScreen } from './UnavailableScreen';
import { CompanyArchiveCard } from '../exports/CompanyArchiveCard';
import { EXPORTS, GROUP_COLORS, listPermittedExports } from '../exports/export-lists';
import { listPermittedImports } from '../imports/import-resources';
import { ImportIntroduction } from '../imports/ImportIntroduction';

const VIEWS = ['imports', 'exports'] as const;
type ViewName = (typeof VIEWS)[number];

export function DataExchangeScreen() {
  const t = useTranslate();
  const { permissions } = useCompany();
  const [view, setView] = useState<ViewName>('imports');
  const canImport = listPermittedImports(permissions).length > 0;
  if (listPermittedExports(permissions).length === 0) {
    return <UnavailableScreen />;
  }
  return (
    <Screen
      title={t(canImport ? 'dataExchange.title' : 'exports.title')}
      toolbar={
        canImport && (
          <SegmentedControl<ViewName>
            options={VIEWS.map((value) => ({ value, label: t(`dataExchange.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <ScrollContent key={view}>
        <OfflineNotice />
        {canImport && view === 'imports' ? <ImportChoices /> : <ExportChoices />}
      </ScrollContent>
    </Screen>
  );
}

function ImportChoices() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const resources = listPermittedImports(useCompany().permissions);
  return (
    <>
      <ImportIntroduction
        title={t('imports.introductionTitle')}
        message={t('imports.introductionMessage')}
      />
      <RowGroup>
        {resources.map((resource) => (
          <Row
            key={resource}
            icon={EXPORTS[resource].icon}
            iconColor={GROUP_COLORS[EXPORTS[resource].group]}
            title={t(`dataExchange.lists.${resource}`)}
            subtitle={t(resource === 'plots' ? 'imports.plotFormats' : 'imports.tableFormats')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('Import', { resource })}
          />
        ))}
      </RowGroup>
      <Notice
        color="textMuted"
        icon="shield-checkmark-outline"
        message={t('imports.neverOverwrites')}
      />
    </>
  );
}

function ExportChoices() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { permissions } = useCompany();
  const lists = listPermittedExports(permissions).filter((list) => !EXPORTS[list].needsRecord);
  const groups = [...new Set(lists.map((list) => EXPORTS[list].group))];
  return (
    <>
      {groups.map((group) => (
        <Fragment key={group}>
          <SectionTitle title={t(`exports.groups.${group}`)} />
          <RowGroup>
            {lists
              .filter((list) => EXPORTS[list].group === group)
              .map((list) => (
                <Row
                  key={list}
                  icon={EXPORTS[list].icon}
                  iconColor={GROUP_COLORS[group]}
                  title={t(`dataExchange.lists.${list}`)}
                  subtitle={t(`exports.contents.${list}`)}
                  isDisabled={isOffline}
                  onPress={() => navigation.navigate('Export', { list })}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {permissions.includes('read_audit') && <CompanyArchiveCard />}
    </>
  );
}
