import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePrinter, deviceShareSheet } from '@/adapters/device/documents';
import { deviceFileStore as files } from '@/adapters/device/files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPrintOutput() {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('account');
});

test('a write creates its directories and replaces the previous file', async () => {
  await files.writeText('account/backups/a.json', 'old');
  await files.writeText('account/backups/a.json', 'new');
  expect(await files.readText('account/backups/a.json')).toBe('new');
});

test('base64 content is stored as bytes', async () => {
  await files.writeBase64('account/logo.png', btoa('PNG'));
  expect(await files.readText('account/logo.png')).toBe('PNG');
});

test('a failed write keeps the previous file', async () => {
  await files.writeText('account/a.json', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('no space left on device');
  });
  await expect(files.writeText('account/a.json', 'new')).rejects.toThrow('no space');
  expect(await files.readText('account/a.json')).toBe('old');
});

test('a missing directory is empty, and a missing file can be deleted', async () => {
  await files.deleteFile('account/missing.pdf');
  expect(await files.listDirectory('account')).toEqual([]);
});

test('an upload part has a URI, a name and a type', async () => {
  await files.writeText('account/logo.png', '');
  expect(await files.createUploadPart('account/logo.png', 'image/png')).toEqual({
    uri: `${Paths.document.uri}account/logo.png`,
    name: 'logo.png',
    type: 'image/png',
  });
});

test('a missing file has no upload part', async () => {
  await expect(files.createUploadPart('account/logo.png', 'image/png')).rejects.toThrow('does not exist');
});

test("clearing the cache deletes the printer's output", async () => {
  createPrintOutput();
  await files.clearCache();
  expect(new Directory(Paths.cache, 'Print').exists).toBe(false);
});

describe('printing', () => {
  const request = { html: '<!doctype html>', paperSize: 'a4', outputPath: 'account/Invoice INV-0001.pdf' } as const;

  beforeEach(() => jest.mocked(printToFileAsync).mockResolvedValue({ uri: createPrintOutput().uri, numberOfPages: 1 }));

  test('passes the page size, a fixed text zoom and no margins', async () => {
    await devicePrinter.printPdf(request);
    expect(printToFileAsync).toHaveBeenLastCalledWith({ html: request.html, width: 595, height: 842, textZoom: 100 });
  });

  test('moves the PDF to its readable name', async () => {
    await devicePrinter.printPdf(request);
    expect(await files.readText(request.outputPath)).toBe('%PDF');
  });
});

test('a share passes a file URI and the type for both platforms', async () => {
  await deviceShareSheet.shareFile({
    path: 'account/Invoice #1.pdf',
    mimeType: 'application/pdf',
    dialogTitle: 'Send',
  });
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}account/Invoice%20%231.pdf`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Send',
  });
});
