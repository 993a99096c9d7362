import type { Printer, PrintRequest, ShareRequest, ShareSheet } from '@/adapters/documents';
import type { FileStore } from '@/adapters/storage';

import type { Simulation } from '../simulation';

export interface SharedFile extends ShareRequest {
  name: string;
  base64: string;
}

/** `renderPdf` returns the PDF as base64. */
export function createPrinter(
  renderPdf: (request: PrintRequest) => Promise<string>,
  files: FileStore,
  simulation: Simulation,
): Printer {
  return {
    async printPdf(request) {
      const { printOutcome } = simulation.getSettings();
      if (printOutcome === 'failed') throw new Error('the simulated printer failed');
      if (printOutcome === 'hung') await new Promise(() => {});
      await files.writeBase64(request.outputPath, await renderPdf(request));
    },
  };
}

/** `presentFile` resolves when its sheet closes. */
export function createShareSheet(presentFile: (file: SharedFile) => Promise<void>, files: FileStore): ShareSheet {
  let isOpen = false;
  return {
    async shareFile(request) {
      if (isOpen) throw new Error('another share request is in progress');
      isOpen = true;
      try {
        const name = request.path.slice(request.path.lastIndexOf('/') + 1);
        await presentFile({ ...request, name, base64: await files.readBase64(request.path) });
      } finally {
        isOpen = false;
      }
    },
  };
}
