import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../documents';

export function DeviceHtmlView({ html, accessibilityLabel, onError }: HtmlViewProps): ReactNode {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      javaScriptEnabled={false}
      // A URL outside this list would open in the phone's browser, so all of them go to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes="none"
      allowsLinkPreview={false}
      // As in the PDF, the system font size must not change the layout. Pinching zooms.
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
