import { openURL } from 'expo-linking';

import { Text, Touchable } from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

const PROVIDER_URL = 'https://open-meteo.com';

/** The provider's licence requires this link beside its data. */
export function WeatherCredit() {
  const t = useTranslate();
  return (
    <Touchable role="link" hitSlop={spacing.md} onPress={() => openURL(PROVIDER_URL)}>
      <Text variant="caption" color="textSubtle" align="center">
        {t('weather.credit')}
      </Text>
    </Touchable>
  );
}
