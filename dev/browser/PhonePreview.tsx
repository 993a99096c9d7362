import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevControls } from '../devControls';
import { DevPanel } from '../panel/DevPanel';

const appUrl = location.href;

/** Loads this page again in a phone-sized frame, and puts the dev panel beside it. */
export function PhonePreview(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DevControls>();

  useEffect(() => {
    const readControls = (): void => setControls(frame.current?.contentWindow?.siteslipControls);
    addEventListener('siteslipready', readControls);
    return () => removeEventListener('siteslipready', readControls);
  }, []);

  async function reloadApp(): Promise<void> {
    const appWindow = frame.current?.contentWindow;
    await appWindow?.siteslipControls?.waitForDatabaseSaves();
    appWindow?.location.assign('/');
  }

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        <iframe ref={frame} title="Siteslip" src={appUrl} style={{ flex: 1, border: 0 }} />
      </View>
      <View style={styles.column}>
        {controls && <DevPanel controls={controls} hasSimulatedDevice onReload={reloadApp} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    backgroundColor: '#23272E',
  },
  column: { width: 390, height: '100%', maxHeight: 844, flexShrink: 1, borderRadius: 24, overflow: 'hidden' },
});
