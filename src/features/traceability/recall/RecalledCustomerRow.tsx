import { Linking, StyleSheet } from 'react-native';

import { IconButton, Inline, Text, Touchable } from '@/components';
import type { RecalledCustomer } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { buildEmailUrl, buildPhoneUrl } from '@/features/customers';
import { formatLoad } from '@/features/transport';
import { showSnackbar } from '@/store';
import { spacing } from '@/theme';

export function RecalledCustomerRow({ customer }: { customer: RecalledCustomer }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { id, name, phone, email, lotCodes, deliveredKg, pendingKg } = customer;
  const phoneUrl = phone === null ? null : buildPhoneUrl(phone);
  // A device without a phone or mail app shows the contact instead.
  const openContact = (url: string, contact: string) =>
    Linking.openURL(url).catch(() => showSnackbar(contact));

  return (
    <Inline gap="sm" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
        style={styles.text}
      >
        <Text variant="rowTitle">{name}</Text>
        <Text variant="caption" color="textSubtle">
          {lotCodes.join(', ')}
        </Text>
        {deliveredKg > 0 && (
          <Text variant="captionStrong" color="textMuted">
            {t('recall.delivered', { weight: formatLoad(formatter, deliveredKg) })}
          </Text>
        )}
        {pendingKg > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('recall.pending', { weight: formatLoad(formatter, pendingKg) })}
          </Text>
        )}
      </Touchable>
      {phone !== null && phoneUrl !== null && (
        <IconButton
          icon="call-outline"
          label={t('recall.call', { name })}
          onPress={() => openContact(phoneUrl, phone)}
        />
      )}
      {email !== null && (
        <IconButton
          icon="mail-outline"
          label={t('recall.write', { name })}
          onPress={() => openContact(buildEmailUrl(email), email)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.md },
});
