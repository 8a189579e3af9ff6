import type { Dashboard } from '@/core/api';

import { getRelativeDate } from './identity';

export function buildDashboard(fields: Partial<Dashboard> = {}): Dashboard {
  return {
    today: getRelativeDate(0),
    customers: null,
    iot: null,
    tasks: null,
    transport: null,
    vineyard: null,
    website: null,
    attention: [],
    firstSteps: [],
    unread: { commentCount: 0, notificationCount: 0 },
    ...fields,
  };
}
