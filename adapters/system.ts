import type { CountryCode, CurrencyCode } from '@/domain/primitives';

export interface Clock {
  /** The returned date's local fields are in the phone's time zone. */
  getNow(): Date;
}

export interface Network {
  isConnected(): Promise<boolean>;
  /**
   * Events are hints: one may be missed, and Android repeats the state whenever the signal strength changes.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  /** Opens a WebSocket that is authenticated with the bearer `token`. */
  openSocket(url: string, token: string): WebSocket;
}

export interface RegionalSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  country: CountryCode | null;
  currency: CurrencyCode | null;
  decimalSeparator: '.' | ',';
}

export type Appearance = 'system' | 'light' | 'dark';

export interface System {
  appVersion: string;
  getRegionalSettings(): RegionalSettings;
  applyAppearance(appearance: Appearance): void;
  /** Plays a light haptic. Never throws. */
  playHaptic(): void;
  /** Rejects when no app on the phone handles the URL. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
