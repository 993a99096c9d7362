import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';

import { deviceNetwork } from '@/adapters/device/network';
import { deviceSqliteFiles } from '@/adapters/device/sqlite';
import { deviceSystem } from '@/adapters/device/system';
import { deviceTokenStore } from '@/adapters/device/tokenStore';

const mockDatabases = new Map();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' }));
// As the native module does, it refuses to delete a database that is missing or open.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    mockDatabases.set(name, 'open');
    return { closeAsync: async () => mockDatabases.set(name, 'closed') };
  },
  async deleteDatabaseAsync(name) {
    if (mockDatabases.get(name) !== 'closed') throw new Error(`database "${name}" is missing or open`);
    mockDatabases.delete(name);
  },
}));

describe('regional settings', () => {
  test('come from the first locale, and list every language', () => {
    getLocales.mockReturnValue([
      { languageTag: 'fr-FR', regionCode: 'FR', currencyCode: 'EUR', decimalSeparator: ',' },
      { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
    ]);
    expect(deviceSystem.getRegionalSettings()).toEqual({
      languageTags: ['fr-FR', 'en-US'],
      country: 'FR',
      currency: 'EUR',
      decimalSeparator: ',',
    });
  });

  test('have no country for a numeric region', () => {
    getLocales.mockReturnValue([{ languageTag: 'es-419', regionCode: '419', currencyCode: null }]);
    expect(deviceSystem.getRegionalSettings().country).toBeNull();
  });
});

describe('the network', () => {
  test('is connected before Android has validated it', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
    expect(await deviceNetwork.isConnected()).toBe(true);
  });

  test('opens a socket with the token in a header', () => {
    global.WebSocket = jest.fn();
    deviceNetwork.openSocket('wss://api.example/events', 'token-1');
    expect(WebSocket).toHaveBeenCalledWith('wss://api.example/events', null, {
      headers: { Authorization: 'Bearer token-1' },
    });
  });
});

test('the token is stored for this phone only, under a key that secure storage accepts', async () => {
  await deviceTokenStore.writeToken('token-1');
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'token-1', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('deleting a database that is already gone leaves no file', async () => {
  await deviceSqliteFiles.deleteDatabase('account-1');
  expect(mockDatabases.size).toBe(0);
});
