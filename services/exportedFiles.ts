import type { ShareRequest } from '@/adapters/documents';

import type { Account } from './account';

/**
 * Writes a file for the share sheet, and returns its path. The previous export of the same `mimeType` is deleted now
 * rather than when its sheet closes, because the receiving app may read it after that.
 */
export async function writeExportedFile(
  { adapters: { files }, generatedDirectory }: Account,
  mimeType: ShareRequest['mimeType'],
  name: string,
  text: string,
): Promise<string> {
  const outputDirectory = `${generatedDirectory}/exports/${mimeType.replace('/', '-')}`;
  await files.deleteDirectory(outputDirectory);
  await files.writeText(`${outputDirectory}/${name}`, text);
  return `${outputDirectory}/${name}`;
}
