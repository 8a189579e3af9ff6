import Constants from 'expo-constants';

import { Avatar, Row, RowGroup, Screen, ScrollContent, SectionTitle, Text } from '@/components';
import { useAppNavigation, useExtensions } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { confirmSignOut } from '@/features/auth';
import { useUser } from '@/store';

import { DisabledModuleNotice } from '../components/DisabledModuleNotice';
import { Preferences } from '../components/Preferences';

export function SettingsScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const user = useUser();
  const company = useCompany();
  const companyRows = useExtensions('companySettings');
  const accountRows = useExtensions('accountSettings');

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <DisabledModuleNotice />
        <RowGroup>
          {user && (
            <Row
              leading={<Avatar name={user.displayName} size={52} />}
              title={user.displayName}
              subtitle={user.email}
              onPress={() => navigation.navigate('Profile')}
            />
          )}
        </RowGroup>

        <SectionTitle title={t('settings.preferences')} />
        <Preferences />

        <SectionTitle title={t('settings.company')} />
        <RowGroup>
          <Row
            icon="swap-vertical"
            title={t('navigation.switchCompany')}
            subtitle={joinDetails(company.name, t(`roles.${company.role}`))}
            onPress={() => navigation.navigate('CompanyPicker')}
          />
          {companyRows.map((SettingsRow, index) => (
            <SettingsRow key={index} />
          ))}
        </RowGroup>

        <SectionTitle title={t('settings.account')} />
        <RowGroup>
          {accountRows.map((SettingsRow, index) => (
            <SettingsRow key={index} />
          ))}
          <Row
            icon="log-out-outline"
            iconColor="error"
            titleColor="error"
            title={t('auth.signOut')}
            trailing={null}
            onPress={confirmSignOut}
          />
        </RowGroup>

        <Text variant="caption" color="textSubtle" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
