import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAdapters } from '@/adapters/device';
import { AppRoot } from '@/components/app/AppRoot';

// metro.config.js refuses to build unless this is an HTTPS address.
const adapters = createDeviceAdapters(process.env.EXPO_PUBLIC_API_URL!);

registerRootComponent(() => createElement(AppRoot, { adapters }));
