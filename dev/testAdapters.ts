import { createElement } from 'react';
import uuid from 'react-native-uuid';

import type { Adapters } from '@/adapters';
import type { PrintRequest } from '@/adapters/documents';
import type { ImagePickResult } from '@/adapters/pickers';
import type { Appearance } from '@/adapters/system';

import { createFakeApi, type FakeApi } from './memory/fakeApi';
import { createMemoryRecordStore, createMemorySqliteFiles } from './memory/storage';
import { createRegionalSettings } from './regions';
import { createSimulation, type Simulation } from './simulation';
import { createFakeBilling } from './standIns/billing';
import { createClock } from './standIns/clock';
import { createContacts } from './standIns/contacts';
import { createPrinter, createShareSheet, type SharedFile } from './standIns/documents';
import { createFileStore } from './standIns/files';
import { createNetwork, routeApiRequests } from './standIns/network';
import { createKeyValueStore, createTokenStore } from './standIns/storage';
import { DEFAULT_NOW } from './startingState';

/** A PNG of one dark pixel. */
export const TEST_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4nGMQsEr+DwACuAGtwFs7gQAAAABJRU5ErkJggg==';

export interface TestAdapters extends Adapters {
  /** Sets the clock, connectivity, store and failures. */
  simulation: Simulation;
  api: FakeApi;
  /** What the pickers return. Assign to a field to change it; a null `fileText` is a cancel. */
  picks: { image: ImagePickResult; fileText: string | null };
  recorded: {
    prints: PrintRequest[];
    shares: SharedFile[];
    openedUrls: string[];
    appearance: Appearance;
    hapticCount: number;
  };
}

/**
 * Returns the adapters of an in-memory phone, with `overrides` applied. Its "PDF" files hold the printed HTML.
 * API requests reach `api`, unless `overrides.apiUrl` names a real server.
 */
export function createTestAdapters(overrides: Partial<Adapters> = {}): TestAdapters {
  const simulation = createSimulation({ now: DEFAULT_NOW });
  const clock = overrides.clock ?? createClock(simulation);
  const files = overrides.files ?? createFileStore(createMemoryRecordStore(), simulation);
  const api = createFakeApi(clock);
  const apiUrl = overrides.apiUrl ?? `https://${uuid.v4()}.test`;
  routeApiRequests(apiUrl, simulation, overrides.apiUrl ? undefined : api.transport);
  const picks: TestAdapters['picks'] = { image: { status: 'picked', pngBase64: TEST_PNG_BASE64 }, fileText: null };
  const recorded: TestAdapters['recorded'] = {
    prints: [],
    shares: [],
    openedUrls: [],
    appearance: 'system',
    hapticCount: 0,
  };

  async function recordPrint(request: PrintRequest): Promise<string> {
    recorded.prints.push(request);
    return Buffer.from(request.html).toString('base64');
  }

  return {
    simulation,
    api,
    picks,
    recorded,
    apiUrl,
    clock,
    files,
    sqlite: createMemorySqliteFiles(simulation),
    keyValueStore: createKeyValueStore(createMemoryRecordStore(), simulation),
    tokenStore: createTokenStore(createMemoryRecordStore(), simulation),
    printer: createPrinter(recordPrint, files, simulation),
    shareSheet: createShareSheet(async (file) => void recorded.shares.push(file), files),
    images: { pickImage: async () => picks.image, capturePng: async () => TEST_PNG_BASE64 },
    filePicker: {
      async pickFile() {
        const { fileText } = picks;
        return fileText === null ? null : { byteCount: Buffer.byteLength(fileText), readText: async () => fileText };
      },
    },
    contacts: createContacts(simulation),
    billing: createFakeBilling(simulation),
    network: createNetwork(api.openSocket, simulation),
    system: {
      appVersion: '1.0.0',
      getRegionalSettings: () => simulation.getSettings().regionalSettings ?? createRegionalSettings('US'),
      applyAppearance: (appearance) => void (recorded.appearance = appearance),
      playHaptic: () => void recorded.hapticCount++,
      openUrl: async (url) => void recorded.openedUrls.push(url),
      openAppSettings: async () => void recorded.openedUrls.push('app-settings:'),
    },
    // Host elements that keep their props: find one by its label, then read `html` or fire `select`.
    HtmlView: (props) => createElement('HtmlView', props),
    DatePicker: (props) => createElement('DatePicker', props),
    isDatePickerDialog: false,
    ...overrides,
  };
}
