import { useState, type ReactNode } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { HtmlViewProps } from '../documents';

const MAX_RESTART_COUNT = 3;
// The native view requires an array. The type also allows a string, which crashes Android because only iOS converts it.
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

export function DeviceHtmlView({ html, accessibilityLabel, onError }: HtmlViewProps): ReactNode {
  const [restartCount, setRestartCount] = useState(0);

  // The system ends the web process to free memory while the user is in another app, such as the one shared to.
  function restartWebView(): void {
    if (restartCount < MAX_RESTART_COUNT) setRestartCount(restartCount + 1);
    else onError();
  }

  return (
    <WebView
      key={restartCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      javaScriptEnabled={false}
      // A URL outside this list would open in the phone's browser, so all of them go to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={NO_DATA_DETECTORS}
      allowsLinkPreview={false}
      // As in the PDF, the system font size must not change the layout. Pinching zooms.
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onError={onError}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}
