import { Linking, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Button, Card, IconButton, Inline, QueryView, Skeleton, Text } from '@/components';
import type { Lot } from '@/core/api';
import { copyText } from '@/core/copy-text';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { useSharePdf } from '@/features/reports';
import { radius } from '@/theme';

import { buildQrDocument } from './qr-document';
import { qrCodeQuery } from '../lots/lots.api';

const QR_CODE_SIZE = 200;

export function QrCodeCard({ lot, url }: { lot: Lot; url: string }) {
  const t = useTranslate();
  const result = useValueQuery(qrCodeQuery, lot.id);
  const { sharePdf, isSharing } = useSharePdf();
  const qrCode = result.data;
  const copyLink = () => copyText(url, t('origin.linkCopied'));

  return (
    <Card>
      <QueryView
        isCompact
        result={result}
        skeleton={<Skeleton blockHeights={[QR_CODE_SIZE]} rowCount={0} />}
      >
        {({ svg }) => (
          <View accessible role="img" aria-label={t('origin.qrCode')} style={styles.code}>
            <SvgXml xml={svg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
          </View>
        )}
      </QueryView>
      <Text variant="caption" color="textSubtle" align="center" selectable>
        {url}
      </Text>
      <Inline gap="sm">
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('origin.print')}
          isBusy={isSharing}
          isDisabled={!qrCode}
          onPress={() => qrCode && sharePdf(buildQrDocument(lot, qrCode))}
          style={styles.mainAction}
        />
        <IconButton icon="copy-outline" label={t('origin.copyLink')} onPress={copyLink} />
        <IconButton
          icon="open-outline"
          label={t('origin.open')}
          onPress={() => Linking.openURL(url).catch(copyLink)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.iconBox },
  mainAction: { flex: 1 },
});
