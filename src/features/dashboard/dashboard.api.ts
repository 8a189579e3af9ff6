import { type Dashboard, getDashboard } from '@/core/api';
import { defineValueQuery } from '@/core/queries';

export const dashboardQuery = defineValueQuery<Dashboard>({
  name: 'dashboard',
  permission: 'read_dashboard',
  topics: 'all',
  prefetch: [undefined],
  fetch: (_, options) => getDashboard(options),
});
