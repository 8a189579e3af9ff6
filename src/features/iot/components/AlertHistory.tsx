import { Button, QueryView, RowGroup, SectionTitle } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { ClosedAlertRow } from './ClosedAlertRow';
import { closedAlertsQuery } from '../alerts.api';

const VISIBLE_ALERT_COUNT = 3;

/** The latest closed alerts of a device, if it has any. */
export function AlertHistory({ deviceId }: { deviceId: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const result = usePagedList(closedAlertsQuery, { deviceId });
  const openHistory = () => navigation.navigate('Alerts', { deviceId, view: 'history' });

  return (
    <QueryView isCompact result={result} skeleton={null}>
      {(alerts) =>
        alerts.length > 0 && (
          <>
            <SectionTitle
              title={t('iot.alerts.history')}
              action={
                alerts.length > VISIBLE_ALERT_COUNT && (
                  <Button variant="text" label={t('actions.seeAll')} onPress={openHistory} />
                )
              }
            />
            <RowGroup>
              {alerts.slice(0, VISIBLE_ALERT_COUNT).map((alert) => (
                <ClosedAlertRow key={alert.id} alert={alert} />
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
