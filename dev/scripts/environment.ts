import { DEFAULT_METRO_PORT, getDevPorts } from '../ports';

/** This checkout's ports. `SITESLIP_PORT_OFFSET` shifts them, so that several checkouts can run at once. */
export const PORTS = getDevPorts(DEFAULT_METRO_PORT + Number(process.env.SITESLIP_PORT_OFFSET ?? 0));

/** Keeps the Expo CLI from contacting its servers or downloading tools. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
