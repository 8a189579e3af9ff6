import { Linking, StyleSheet } from 'react-native';

import { Avatar, Button, Card, Inline, Stack, SyncBadge, Text } from '@/components';
import type { Customer } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { showSnackbar } from '@/store';

import { buildEmailUrl, buildPhoneUrl } from '../contact-details';

/** The customer's name with the call and e-mail actions that their details allow. */
export function ContactCard({ customer }: { customer: Customer }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const phoneUrl = customer.phone ? buildPhoneUrl(customer.phone) : null;
  const emailUrl = customer.email ? buildEmailUrl(customer.email) : null;
  const createdDate = formatter.formatDate(formatter.toDate(customer.createdAt), 'medium');

  const openUrl = (url: string, failureMessage: string) =>
    Linking.openURL(url).catch(() => showSnackbar(failureMessage));

  return (
    <Card>
      <Inline gap="lg">
        <Avatar name={customer.name} size={64} />
        <Stack gap="xs" align="flex-start" fills>
          <Text role="heading" variant="heading" selectable>
            {customer.name}
          </Text>
          <SyncBadge recordId={customer.id}>
            <Text variant="caption" color="textSubtle">
              {t('customers.addedOn', { date: createdDate })}
            </Text>
          </SyncBadge>
        </Stack>
      </Inline>
      {(phoneUrl !== null || emailUrl !== null) && (
        <Inline wraps gap="sm">
          {phoneUrl !== null && (
            <Button
              icon="call-outline"
              label={t('customers.call')}
              onPress={() => openUrl(phoneUrl, t('customers.callFailed'))}
              style={styles.action}
            />
          )}
          {emailUrl !== null && (
            <Button
              variant="secondary"
              icon="mail-outline"
              label={t('customers.sendEmail')}
              onPress={() => openUrl(emailUrl, t('customers.emailFailed'))}
              style={styles.action}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 110 } });
