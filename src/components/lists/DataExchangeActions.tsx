import type {
  ExportAlertsParams,
  ExportAuditEntriesParams,
  ExportCustomersParams,
  ExportDevicesParams,
  ExportDriversParams,
  ExportLotsParams,
  ExportMembershipsParams,
  ExportPhenologyRecordsParams,
  ExportPlotsParams,
  ExportPositionsParams,
  ExportProductsParams,
  ExportReadingsParams,
  ExportSamplesParams,
  ExportSpraysParams,
  ExportTasksParams,
  ExportTripsParams,
  ExportVehiclesParams,
  importFile,
} from '@/core/api';
import { Extensions } from '@/core/features';

interface ExportFilters {
  alerts: ExportAlertsParams;
  audit: ExportAuditEntriesParams;
  customers: ExportCustomersParams;
  devices: ExportDevicesParams;
  drivers: ExportDriversParams;
  lots: ExportLotsParams;
  memberships: ExportMembershipsParams;
  phenology: ExportPhenologyRecordsParams;
  plots: ExportPlotsParams;
  positions: ExportPositionsParams;
  products: ExportProductsParams;
  readings: ExportReadingsParams;
  samples: ExportSamplesParams;
  sprays: ExportSpraysParams;
  tasks: ExportTasksParams;
  trips: ExportTripsParams;
  vehicles: ExportVehiclesParams;
}

/** A list with the filter that selects the records on screen. */
export type ExportSelection = {
  [List in keyof ExportFilters]: { list: List; filter: Omit<ExportFilters[List], 'format'> };
}[keyof ExportFilters];

export type ExportActionProps = ExportSelection & {
  variant: 'iconButton' | 'chip' | 'menuItem';
  /** True when the screen also filters in a way that `filter` cannot express. */
  hasLocalFilter?: boolean;
};

export type ImportResource = Parameters<typeof importFile>[0];

export interface ImportActionProps {
  resource: ImportResource;
  variant: 'button' | 'menuItem';
}

declare module '@/core/features/registry' {
  interface ExtensionPoints {
    /** The control that exports a list. */
    listExport: ExportActionProps;
    /** The control that imports records into a list. */
    listImport: ImportActionProps;
  }
}

export function ExportAction(props: ExportActionProps) {
  return <Extensions point="listExport" props={props} />;
}

/** Renders nothing for a role that may not import `resource`. */
export function ImportAction(props: ImportActionProps) {
  return <Extensions point="listImport" props={props} />;
}
