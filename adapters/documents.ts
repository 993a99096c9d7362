import type { PaperSize } from '@/domain/paper';

export interface PrintRequest {
  html: string;
  paperSize: PaperSize;
  /** A `FileStore` path. An existing file is replaced. */
  outputPath: string;
}

export interface Printer {
  /** The promise may never settle if the phone's web process crashes, so callers apply a timeout. */
  printPdf(request: PrintRequest): Promise<void>;
}

export interface ShareRequest {
  /** A `FileStore` path. The file is shared under its own name. */
  path: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/csv';
  dialogTitle: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, after a share and a cancel alike. Rejects while another share is open. */
  shareFile(request: ShareRequest): Promise<void>;
}

export interface HtmlViewProps {
  /** A complete document. It is shown with scripts and navigation off, and can be zoomed. */
  html: string;
  accessibilityLabel: string;
  /** Called when the document cannot be shown. */
  onError(): void;
}
