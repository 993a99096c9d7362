import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { TokenStore } from '../storage';

const TOKEN_KEY = 'session.token';

export const deviceTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  // "This device only" keeps an iOS backup from carrying the token to another phone.
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
