import type { ImportResource } from '@/components';
import type { ImportField, Permission } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import type { Topic } from '@/core/queries';

interface ImportDefinition {
  permission: Permission;
  /** The main columns, shown before a file is chosen. */
  fields: ImportField[];
  requiredFields: ImportField[];
  /** Names a row in the preview. */
  titleField: ImportField;
  topics: Topic[];
  listRoute: RouteTarget;
}

export const IMPORTS: Record<ImportResource, ImportDefinition> = {
  plots: {
    permission: 'manage_vineyard',
    fields: ['name', 'variety', 'areaHa', 'lat', 'lon'],
    requiredFields: [],
    titleField: 'name',
    topics: ['plot'],
    listRoute: ['Plots'],
  },
  phenology: {
    permission: 'manage_vineyard',
    fields: ['plot', 'date', 'bbch', 'percent', 'note'],
    requiredFields: ['plot', 'date', 'bbch'],
    titleField: 'plot',
    topics: ['phenology', 'plot'],
    listRoute: ['Plots'],
  },
  customers: {
    permission: 'manage_customers',
    fields: ['name', 'taxId', 'email', 'phone', 'address'],
    requiredFields: ['name'],
    titleField: 'name',
    topics: ['customer'],
    listRoute: ['Customers'],
  },
  vehicles: {
    permission: 'manage_transport',
    fields: ['plate', 'kind', 'capacityKg', 'inspectionExpiryDate', 'active'],
    requiredFields: ['plate'],
    titleField: 'plate',
    topics: ['vehicle'],
    listRoute: ['Fleet'],
  },
};

export function listPermittedImports(permissions: Permission[]): ImportResource[] {
  return (Object.keys(IMPORTS) as ImportResource[]).filter((resource) =>
    permissions.includes(IMPORTS[resource].permission),
  );
}
