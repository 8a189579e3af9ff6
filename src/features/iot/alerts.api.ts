import { type Alert, type AlertChanges, getAlert, listAlerts, updateAlert } from '@/core/api';
import { translate } from '@/core/i18n';
import { defineMutation } from '@/core/offline';
import { defineCollectionQuery, definePagedQuery, defineRecordQuery } from '@/core/queries';

/** Screens read this instead of `Device.unresolvedAlerts`, because pending writes apply to it. */
export const unresolvedAlertsQuery = defineCollectionQuery<Alert>({
  name: 'unresolvedAlerts',
  entity: 'alert',
  permission: 'read_devices',
  topics: ['device'],
  prefetch: [undefined],
  fetchPage: (_, page, options) => listAlerts({ ...page, unresolved: true }, options),
  includesRecord: (alert) => alert.state !== 'closed',
  compareRecords: (left, right) => right.openedAt - left.openedAt,
});

export const closedAlertsQuery = definePagedQuery<Alert, { deviceId?: string }>({
  name: 'closedAlerts',
  entity: 'alert',
  permission: 'read_devices',
  topics: ['device'],
  fetchPage: (params, page, options) =>
    listAlerts({ ...params, ...page, state: 'closed' }, options),
  includesRecord: (alert, { deviceId }) =>
    alert.state === 'closed' && (!deviceId || alert.deviceId === deviceId),
});

export const alertQuery = defineRecordQuery<Alert>({
  name: 'alert',
  entity: 'alert',
  permission: 'read_devices',
  fetch: getAlert,
});

export const updateAlertMutation = defineMutation<Alert, AlertChanges>({
  name: 'alert.update',
  entity: 'alert',
  send: updateAlert,
  applyChange(alert, { state }, { occurredAt }) {
    if (alert.state === 'closed') {
      return alert;
    }
    return state === 'closed'
      ? { ...alert, state, closedAt: occurredAt, closeReason: 'manual' }
      : { ...alert, state, acknowledgedAt: occurredAt };
  },
  describe: ({ state }) => translate(`values.alert.state.${state}`),
});
