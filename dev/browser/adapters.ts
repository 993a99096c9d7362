import axios from 'axios';

import type { Adapters } from '@/adapters';
import { deviceSystem } from '@/adapters/device/system';
import type { PrintRequest } from '@/adapters/documents';

import { getDevPorts } from '../ports';
import type { Simulation } from '../simulation';
import { createFakeBilling } from '../standIns/billing';
import { createClock } from '../standIns/clock';
import { createContacts } from '../standIns/contacts';
import { createPrinter, createShareSheet, type SharedFile } from '../standIns/documents';
import { createFileStore } from '../standIns/files';
import { createNetwork, routeApiRequests } from '../standIns/network';
import { createKeyValueStore, createTokenStore } from '../standIns/storage';
import { applyBrowserAppearance } from './appearance';
import { browserFilePicker, browserImages } from './pickers';
import { createBrowserSqliteFiles, createIndexedDbRecordStore } from './storage';
import { BrowserDatePicker, BrowserHtmlView } from './views';

const ports = getDevPorts(Number(location.port));

async function renderPdf(request: PrintRequest): Promise<string> {
  // A plain-text body needs no CORS preflight.
  const response = await axios.post<string>(`http://127.0.0.1:${ports.printer}`, JSON.stringify(request), {
    headers: { 'Content-Type': 'text/plain' },
    responseType: 'text',
  });
  return response.data;
}

async function downloadFile({ name, mimeType, base64 }: SharedFile): Promise<void> {
  const blob = await (await fetch(`data:${mimeType};base64,${base64}`)).blob();
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

export function createBrowserAdapters(simulation: Simulation): Adapters {
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  routeApiRequests(apiUrl, simulation);
  const files = createFileStore(createIndexedDbRecordStore('files'), simulation);
  return {
    apiUrl,
    files,
    sqlite: createBrowserSqliteFiles(createIndexedDbRecordStore('databases'), simulation),
    keyValueStore: createKeyValueStore(createIndexedDbRecordStore('settings'), simulation),
    tokenStore: createTokenStore(createIndexedDbRecordStore('token'), simulation),
    printer: createPrinter(renderPdf, files, simulation),
    shareSheet: createShareSheet(downloadFile, files),
    images: browserImages,
    filePicker: browserFilePicker,
    contacts: createContacts(simulation),
    billing: createFakeBilling(simulation),
    clock: createClock(simulation),
    // A browser cannot set a WebSocket's headers, so the dev server also reads the token from the subprotocols.
    network: createNetwork((url, token) => new WebSocket(url, ['bearer', token]), simulation),
    system: {
      ...deviceSystem,
      getRegionalSettings: () => simulation.getSettings().regionalSettings ?? deviceSystem.getRegionalSettings(),
      applyAppearance: applyBrowserAppearance,
      playHaptic: () => {},
      openUrl: async (url) => console.info(`A phone would open ${url}`),
      openAppSettings: async () => console.info("A phone would open the app's settings"),
    },
    HtmlView: BrowserHtmlView,
    DatePicker: BrowserDatePicker,
    isDatePickerDialog: false,
  };
}
