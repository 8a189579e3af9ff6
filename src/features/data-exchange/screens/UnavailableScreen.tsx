import { EmptyState, Screen, ScrollContent } from '@/components';
import { useTranslate } from '@/core/i18n';

/** For a link to a list that is unknown, or that the role or the modules exclude. */
export function UnavailableScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('dataExchange.title')}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          color="textMuted"
          title={t('dataExchange.unavailableTitle')}
          message={t('dataExchange.unavailableMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
