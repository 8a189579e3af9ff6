import {
  fetchAllPages,
  getSensorReport,
  getSprayReport,
  getTransportReport,
  getVineyardReport,
} from '@/core/api';
import { defineValueQuery } from '@/core/queries';

import type { Period } from './period/periods';

export interface ReportParams extends Period {
  plotId?: string;
  deviceId?: string;
}

export const vineyardReportQuery = defineValueQuery({
  name: 'vineyardReport',
  permission: 'use_vineyard',
  topics: ['plot', 'phenology', 'task', 'spray', 'lot', 'weather'],
  fetch: (params: ReportParams, options) => getVineyardReport(params, options),
});

export const sprayReportQuery = defineValueQuery({
  name: 'sprayReport',
  permission: 'use_vineyard',
  topics: ['spray'],
  fetch: (params: ReportParams, options) => getSprayReport(params, options),
});

export const transportReportQuery = defineValueQuery({
  name: 'transportReport',
  permission: 'manage_transport',
  topics: ['trip'],
  fetch: (params: ReportParams, options) => getTransportReport(params, options),
});

export const sensorReportQuery = defineValueQuery({
  name: 'sensorReport',
  permission: 'read_devices',
  // With a chart for every series, it would evict the records that are needed offline.
  shouldPersist: () => false,
  fetch: (params: ReportParams, options) =>
    fetchAllPages(({ cursor }) => getSensorReport({ ...params, cursor }, options)),
});
