import type { ImportResult } from '@/core/api';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Windows-1252 with semicolons, a title, an empty row, an invalid e-mail address and a duplicate. */
export const CUSTOMERS_FILE: SampleFile = {
  name: 'Clientes 2026.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Listado de clientes;;;;',
      'RAZÓN SOCIAL;NIF;Correo;Teléfono;Comercial',
      'Bodegas Muñoz;00123456;pedidos@munoz.example;941 555 010;Inés',
      'Adega São João;501234567;geral@saojoao.example;254 555 020;Rui',
      ';;;;',
      'Vinhos do Cais;509876543;;222 555 030;Rui',
      'Taberna Peña;B26000111;no tiene;941 555 040;Inés',
      'Bodegas Muñoz;00123456;pedidos@munoz.example;941 555 010;Inés',
    ].join('\r\n'),
    'latin1',
  ),
};

export const VEHICLES_FILE: SampleFile = {
  name: 'Fleet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Plate,Type,Inspection due\nAA-12-BB,Van,04/05/2030\n'),
};

function buildFeature(name: string, variety: string, lon: number, lat: number) {
  const ring = [
    [lon, lat],
    [lon + 0.003, lat + 0.0004],
    [lon + 0.0027, lat + 0.002],
    [lon - 0.0002, lat + 0.0015],
    [lon, lat],
  ];
  return {
    type: 'Feature',
    properties: { name, variety },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export const PLOTS_FILE: SampleFile = {
  name: 'Parcels.geojson',
  mimeType: 'application/geo+json',
  buffer: Buffer.from(
    JSON.stringify({
      type: 'FeatureCollection',
      features: [
        buildFeature('Almond Terrace', 'Touriga Franca', -7.61, 41.2),
        buildFeature('Mill Field', 'Tinta Roriz', -7.6067, 41.2005),
        buildFeature('High Ridge', 'Viosinho', -7.6085, 41.2022),
      ],
    }),
  ),
};

export function buildImportResult(fields: Partial<ImportResult> = {}): ImportResult {
  return {
    columns: [
      { header: 'Client', field: 'name', samples: ['Adega Norte'] },
      { header: 'Code', field: null, samples: ['0012'] },
    ],
    fields: ['name', 'taxId', 'email', 'phone', 'address'],
    createdCount: 1,
    skippedCount: 0,
    skippedRows: [],
    invalidCount: 0,
    errors: [],
    questions: [],
    headerRow: 1,
    sheet: null,
    sheets: [],
    preview: [{ row: 2, status: 'new', values: { name: 'Adega Norte' }, geometry: null }],
    ...fields,
  };
}
