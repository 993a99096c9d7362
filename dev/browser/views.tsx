import type { ReactNode } from 'react';

import type { HtmlViewProps } from '@/adapters/documents';
import type { DatePickerProps } from '@/adapters/pickers';

export function BrowserHtmlView({ html, accessibilityLabel, onError }: HtmlViewProps): ReactNode {
  return (
    <iframe
      // A frame never fails by itself. Dispatch an `error` event on it to simulate a crashed WebView.
      ref={(frame) => void (frame && (frame.onerror = onError))}
      title={accessibilityLabel}
      srcDoc={html}
      // Scripts stay off. The shared origin lets tests read the document.
      sandbox="allow-same-origin"
      // A frame is painted opaque when its colour scheme differs from its document's.
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, background: 'transparent', colorScheme: 'light' }}
    />
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      lang={props.language}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      required
      onChange={({ target }) => target.validity.valid && props.onSelect(target.value)}
      style={{ minHeight: 48, padding: '0 14px', border: '1px solid GrayText', borderRadius: 14, fontSize: 16 }}
    />
  );
}
