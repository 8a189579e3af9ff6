import type { FeatureManifest } from '@/core/features';
import { agronomyFeature } from '@/features/agronomy';
import { attachmentsFeature } from '@/features/attachments';
import { auditFeature } from '@/features/audit';
import { authFeature } from '@/features/auth';
import { companiesFeature } from '@/features/companies';
import { customersFeature } from '@/features/customers';
import { dashboardFeature } from '@/features/dashboard';
import { dataExchangeFeature } from '@/features/data-exchange';
import { iotFeature } from '@/features/iot';
import { membersFeature } from '@/features/members';
import { messagesFeature } from '@/features/messages';
import { notificationsFeature } from '@/features/notifications';
import { pendingChangesFeature } from '@/features/pending-changes';
import { reportsFeature } from '@/features/reports';
import { settingsFeature } from '@/features/settings';
import { tasksFeature } from '@/features/tasks';
import { traceabilityFeature } from '@/features/traceability';
import { transportFeature } from '@/features/transport';
import { vineyardFeature } from '@/features/vineyard';
import { websiteFeature } from '@/features/website';

export const features: FeatureManifest[] = [
  agronomyFeature,
  attachmentsFeature,
  auditFeature,
  authFeature,
  companiesFeature,
  customersFeature,
  dashboardFeature,
  dataExchangeFeature,
  iotFeature,
  membersFeature,
  messagesFeature,
  notificationsFeature,
  pendingChangesFeature,
  reportsFeature,
  settingsFeature,
  tasksFeature,
  traceabilityFeature,
  transportFeature,
  vineyardFeature,
  websiteFeature,
];
