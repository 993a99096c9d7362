import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules fail when evaluated on the other. */
registerRootComponent(
  Platform.OS === 'web' ? require('./browser/BrowserRoot').BrowserRoot : require('./phone/PhoneRoot').PhoneRoot,
);
