import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { HtmlViewProps, Printer, ShareSheet } from './documents';
import type { Contacts, DatePickerProps, FilePicker, Images } from './pickers';
import type { FileStore, KeyValueStore, SqliteFiles, TokenStore } from './storage';
import type { Clock, Network, System } from './system';

/** Everything that touches the phone or the outside. An entry point hands it to the app. */
export interface Adapters {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  sqlite: SqliteFiles;
  files: FileStore;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  printer: Printer;
  shareSheet: ShareSheet;
  images: Images;
  filePicker: FilePicker;
  contacts: Contacts;
  billing: Billing;
  clock: Clock;
  network: Network;
  system: System;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** True when `DatePicker` opens its own dialog, false when it is drawn in place. */
  isDatePickerDialog: boolean;
}
