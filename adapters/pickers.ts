import type { View } from 'react-native';

import type { Language } from '@/domain/languages';
import type { CalendarDate } from '@/domain/primitives';

export type ImagePickResult =
  { status: 'picked'; pngBase64: string } | { status: 'cancelled' } | { status: 'unreadable' };

export interface Images {
  /** Picks a photo and converts it to a PNG whose longest side is at most `MAX_IMAGE_SIDE`. */
  pickImage(): Promise<ImagePickResult>;
  /** Returns the laid-out view as base64 PNG, keeping its transparency. */
  capturePng(view: View): Promise<string>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PhoneContact {
  name: string;
  company: string | null;
  email: string | null;
  phone: string | null;
  address: string | null;
}

export type ContactPickResult =
  | { status: 'picked'; contact: PhoneContact }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unreadable' };

export interface Contacts {
  /** Requests the permission, then opens the phone's contact picker. */
  pickContact(): Promise<ContactPickResult>;
}

/** The phone's calendar: drawn in place on iOS, and a dialog that opens on mount on Android. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  language: Language;
  accessibilityLabel: string;
  onSelect(date: CalendarDate): void;
  /** Called when a dialog closes without a selection. */
  onDismiss(): void;
}
