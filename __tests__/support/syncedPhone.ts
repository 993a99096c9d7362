import { CanceledError } from 'axios';

import { getBranding } from '@/db/branding';
import { TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { routeApiRequests } from '@/dev/standIns/network';
import { createTestAdapters } from '@/dev/testAdapters';
import { openAccount } from '@/services/account';
import { sendAccountRequest } from '@/services/accountApi';
import { lockAssetQueue } from '@/services/assetQueue';
import { saveSession } from '@/services/session';

/** Stands for a PNG. The in-memory server stores any bytes. */
export function createImage(name) {
  return Buffer.from(name).toString('base64');
}

/** Lets `durationMs` pass on fake timers, and then lets the requests that it started finish. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < 20; turn++) await new Promise(setImmediate);
}

/** Opens the test account on a signed-in phone, and switches to fake timers. */
export async function openPhone(adapters = createTestAdapters()) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await saveSession(adapters, TEST_CREDENTIALS.session, TEST_CREDENTIALS.token);
  const account = await openAccount(adapters, TEST_CREDENTIALS.session);
  const events = [];
  account.events.subscribe(
    (event) => event.type !== 'tokenAccepted' && event.type !== 'assetQueued' && events.push(event),
  );

  return {
    adapters,
    account,
    /** The events that a screen would show. */
    events,
    countRequests: (route) => adapters.api.requests.filter((request) => request.route === route).length,
    listQueuedKinds: () => lockAssetQueue(account, ({ changes }) => Object.keys(changes)),
    async readLocalImage(kind) {
      const path = getBranding(account.database)[`${kind}Path`];
      return path && adapters.files.readText(path);
    },
    async readServerImage(kind) {
      const { status, data } = await sendAccountRequest(account, {
        url: `/assets/${kind}`,
        validateStatus: () => true,
      });
      return status === 404 ? null : Buffer.from(data).toString();
    },
    /** Stores an image as another phone would, or removes it for a null `name`. */
    changeServerImage(kind, name) {
      const data = new FormData();
      data.append('file', new Blob([name]));
      return sendAccountRequest(account, { method: name ? 'PUT' : 'DELETE', url: `/assets/${kind}`, data });
    },
  };
}

/** Holds the next request to `route` until `release` is called or the request is aborted. */
export function holdRequest({ api, apiUrl, simulation }, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let isHeld = false;
  routeApiRequests(apiUrl, simulation, async (config) => {
    if (!isHeld && `${config.method.toUpperCase()} ${config.url}` === route) {
      isHeld = true;
      await new Promise((resolve, reject) => {
        released.then(resolve);
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
      });
    }
    return api.transport(config);
  });
  return release;
}
