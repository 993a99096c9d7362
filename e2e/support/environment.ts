import { PORTS } from '@/dev/scripts/environment';

export const APP_URL = `http://localhost:${PORTS.metro}`;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A current iPhone and the smallest one, with the space that their status and home bars take. */
export const PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
