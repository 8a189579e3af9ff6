import { StyleSheet, View } from 'react-native';

import { Card, IconBox, Inline, Spinner, Stack, Text } from '@/components';
import type { Device } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { useLiveDevice } from '../../live-readings';
import { getMetricLabel } from '../../metrics';
import { useSensorFormatter } from '../../sensor-formatter';

/** Waits for a reading that was sent with the current token, and then shows it. */
export function ConnectionStatus({ device }: { device: Device }) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const {
    online,
    lastSeen,
    credentialIssuedAt,
    series: [mainSeries],
  } = useLiveDevice(device);
  const isReceiving = online && lastSeen !== null && lastSeen >= credentialIssuedAt;
  const waitingTitle = t(
    lastSeen === null ? 'iot.setup.waitingForFirst' : 'iot.setup.waitingForNext',
  );
  const latestReading =
    mainSeries &&
    joinDetails(
      getMetricLabel(mainSeries.metric, t),
      sensorFormatter.formatLatestValue(mainSeries),
    );

  return (
    <Card variant="hero">
      <Inline accessible aria-live="polite">
        {isReceiving ? (
          <IconBox name="checkmark" color="heroAccent" />
        ) : (
          <View style={styles.spinner}>
            <Spinner color="heroAccent" />
          </View>
        )}
        <Stack gap="none" fills>
          <Text variant="heading" color="onHero">
            {isReceiving ? t('iot.setup.receiving') : waitingTitle}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {isReceiving ? latestReading : t('iot.setup.waitingMessage')}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ spinner: { width: 40, alignItems: 'center' } });
