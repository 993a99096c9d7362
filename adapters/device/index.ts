import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '..';
import { unavailableBilling } from './billing';
import { deviceContacts } from './contacts';
import { DeviceDatePicker, IS_DATE_PICKER_DIALOG } from './DeviceDatePicker';
import { DeviceHtmlView } from './DeviceHtmlView';
import { devicePrinter, deviceShareSheet } from './documents';
import { deviceFilePicker } from './filePicker';
import { deviceFileStore } from './files';
import { deviceImages } from './images';
import { deviceNetwork } from './network';
import { deviceSqliteFiles } from './sqlite';
import { deviceSystem } from './system';
import { deviceTokenStore } from './tokenStore';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    sqlite: deviceSqliteFiles,
    files: deviceFileStore,
    keyValueStore: AsyncStorage,
    tokenStore: deviceTokenStore,
    printer: devicePrinter,
    shareSheet: deviceShareSheet,
    images: deviceImages,
    filePicker: deviceFilePicker,
    contacts: deviceContacts,
    billing: unavailableBilling,
    clock: { getNow: () => new Date() },
    network: deviceNetwork,
    system: deviceSystem,
    HtmlView: DeviceHtmlView,
    DatePicker: DeviceDatePicker,
    isDatePickerDialog: IS_DATE_PICKER_DIALOG,
  };
}
