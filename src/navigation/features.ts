import type { FeatureManifest } from '@/core/features';
import { authFeature } from '@/features/auth';
import { companiesFeature } from '@/features/companies';
import { dashboardFeature } from '@/features/dashboard';
import { membersFeature } from '@/features/members';
import { pendingChangesFeature } from '@/features/pending-changes';
import { settingsFeature } from '@/features/settings';
import { tasksFeature } from '@/features/tasks';
import { vineyardFeature } from '@/features/vineyard';

export const features: FeatureManifest[] = [
  authFeature,
  companiesFeature,
  dashboardFeature,
  membersFeature,
  pendingChangesFeature,
  settingsFeature,
  tasksFeature,
  vineyardFeature,
];
