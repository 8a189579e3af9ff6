import { screen, waitFor } from '@testing-library/react-native';

import type { ImportResult } from '@/core/api';
import type { DocumentService } from '@/platform';
import { buildImportResult } from '@dev/fake-api/records/data-exchange';
import { pressControl, TestApp } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

import { assignField } from './imports/columns';

const IMPORT_ROUTE = 'POST /imports/:resource';

async function launchWithDocuments(
  app: TestApp,
  path: string,
  documents: Partial<DocumentService>,
) {
  await app.launch({ path, platform: { documents: { ...testPlatform.documents, ...documents } } });
}

async function chooseFile(
  fields: Partial<ImportResult> = {},
  { resource = 'customers', byteCount = 100 } = {},
) {
  const app = new TestApp();
  app.api.respond(IMPORT_ROUTE, () => buildImportResult(fields));
  await launchWithDocuments(app, `data/import/${resource}`, {
    pickFile: async () => ({ name: 'records.csv', byteCount, formPart: new Blob([]) }),
  });
  await pressControl('Choose a file');
  return app;
}

function getLastParams(app: TestApp) {
  return app.api.listRequests(IMPORT_ROUTE).at(-1)?.params;
}

describe('import', () => {
  test('a field that takes one column moves to the chosen column', () => {
    expect(assignField(['email', null], 1, 'email')).toEqual([null, 'email']);
  });

  test('several columns can make up the address', () => {
    expect(assignField(['address', null], 1, 'address')).toEqual(['address', 'address']);
  });

  test('a changed column is used when the import is confirmed', async () => {
    const app = await chooseFile();
    await pressControl(/Code/);
    await pressControl(/Tax ID/, 'radio');
    await pressControl('Continue');

    await pressControl('Import 1 customer');

    await screen.findByText('1 customer imported');
    expect(getLastParams(app)).toEqual({ columns: 'name,taxId', skipInvalidRows: false });
  });

  test('a problem shows its row and cause', async () => {
    await chooseFile({
      invalidCount: 1,
      errors: [{ row: 4, field: 'email', code: 'email', value: 'none' }],
    });

    await pressControl('Continue');

    expect(await screen.findByText('Row 4 · E-mail')).toBeOnTheScreen();
    expect(screen.getByText('“none”: This isn’t an e-mail address.')).toBeOnTheScreen();
  });

  test('the answer to a question is sent with the next preview', async () => {
    const app = await chooseFile(
      { columns: [], questions: [{ parameter: 'epsgCode', value: '', choices: [] }] },
      { resource: 'plots' },
    );
    await pressControl(/Lambert-93/, 'radio');

    await pressControl('Continue');

    await waitFor(() => expect(getLastParams(app)).toEqual({ epsgCode: '2154', dryRun: true }));
  });

  test('an encoding is offered by its languages, with the accented words of the file', async () => {
    const choices = [{ answer: 'windows-1252', example: 'omercial Muñoz;;0012;Peña' }];
    await chooseFile({ columns: [], questions: [{ parameter: 'encoding', value: '', choices }] });

    expect(
      await screen.findByRole('radio', { name: /^Muñoz · Peña.*Western European/ }),
    ).toBeOnTheScreen();
  });

  test('plots without attributes go straight to the map', async () => {
    const values = { name: 'Plot 1', lat: 41, lon: -7, areaHa: 2 };
    await chooseFile(
      { columns: [], preview: [{ row: 1, status: 'new', values, geometry: null }] },
      { resource: 'plots' },
    );

    expect(await screen.findByLabelText('Map of the plots in the file')).toBeOnTheScreen();
  });

  test('Back returns from the review to the columns', async () => {
    await chooseFile();
    await pressControl('Continue');
    await screen.findByText('Ready to import');

    await pressControl('Back');

    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  });

  test('a failed import stays on the review, ready to retry', async () => {
    const app = await chooseFile();
    await pressControl('Continue');
    await screen.findByText('Ready to import');
    app.api.refuse(IMPORT_ROUTE, { status: 500, code: 'internal_error' });

    await pressControl('Import 1 customer');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('button', { name: 'Import 1 customer' })).toBeEnabled();
  });

  test('an unclosed quote is reported with its row', async () => {
    const app = new TestApp();
    app.api.refuse(IMPORT_ROUTE, { status: 422, code: 'unclosed_quote', row: 7 });
    await launchWithDocuments(app, 'data/import/customers', {
      pickFile: async () => ({ name: 'records.csv', byteCount: 100, formPart: new Blob([]) }),
    });

    await pressControl('Choose a file');

    expect(await screen.findByText(/^Row 7 · A quotation mark/)).toBeOnTheScreen();
  });

  test('a file over 20 MB is refused without being sent', async () => {
    const app = await chooseFile({}, { byteCount: 21 * 1024 * 1024 });

    await screen.findByText(/over 20 MB/);
    expect(app.api.listRequests(IMPORT_ROUTE)).toEqual([]);
  });

  test('offline, importing is disabled with the reason', async () => {
    const app = new TestApp();
    await app.launch({ path: 'data' });

    await app.setOffline(true);

    await screen.findByText(/needs an answer from the server/);
    expect(screen.getByRole('button', { name: /Stage records/ })).toBeDisabled();
  });

  test('a link does not let a field worker import', async () => {
    await new TestApp({ role: 'field' }).launch({ path: 'data/import/plots' });

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('the download carries the filter, the format and the session', async () => {
    const downloadFile = jest.fn(testPlatform.documents.downloadFile);
    await launchWithDocuments(new TestApp(), 'data/export/tasks?type=spraying', { downloadFile });
    await pressControl(/CSV/, 'radio');

    await pressControl('Share file');

    await waitFor(() =>
      expect(downloadFile).toHaveBeenCalledWith(
        'https://api.headland.example/exports/tasks?type=spraying&format=csv',
        expect.objectContaining({ Authorization: 'Bearer token' }),
      ),
    );
  });

  test('the file is shared under the name that the server gives it', async () => {
    const shareFile = jest.fn();
    await launchWithDocuments(new TestApp(), 'data/export/customers', { shareFile });

    await pressControl('Share file');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith({
        uri: 'file:///download',
        fileName: 'export.csv',
        mimeType: 'text/csv',
      }),
    );
  });

  test('a refusal is shown instead of being shared', async () => {
    const shareFile = jest.fn();
    const downloadFile = async () => ({
      status: 422,
      headers: {},
      body: '{"code":"too_many_rows"}',
    });
    await launchWithDocuments(new TestApp(), 'data/export/readings', { downloadFile, shareFile });

    await pressControl('Share file');

    await screen.findByText(/more rows than Excel can hold/);
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('the page of a captive portal is not shared', async () => {
    const shareFile = jest.fn();
    const downloadFile = async () => ({ status: 200, headers: {}, body: 'file:///portal' });
    await launchWithDocuments(new TestApp(), 'data/export/customers', { downloadFile, shareFile });

    await pressControl('Share file');

    await screen.findByText(/can’t reach the server|needs an answer from the server/);
    expect(shareFile).not.toHaveBeenCalled();
  });

  test.each([
    ['admin', 1],
    ['manager', 0],
  ] as const)('the role %s has %i downloads of all data', async (role, expectedCount) => {
    await new TestApp({ role }).launch({ path: 'data' });

    await pressControl('Export', 'radio');

    expect(screen.queryAllByText('Download all data')).toHaveLength(expectedCount);
  });
});
