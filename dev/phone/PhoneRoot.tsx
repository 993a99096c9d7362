import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { use, useState, type ReactNode } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';

import type { Adapters } from '@/adapters';
import { createDeviceAdapters } from '@/adapters/device';
import { AppRoot } from '@/components/app/AppRoot';

import { createDevControls, type DevControls } from '../devControls';
import { DevPanel } from '../panel/DevPanel';
import { getDevPorts } from '../ports';
import { loadSavedSimulation } from '../savedSimulation';
import { createFakeBilling } from '../standIns/billing';

async function preparePhone(): Promise<{ adapters: Adapters; controls: DevControls }> {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const apiUrl = `http://${metroUrl.hostname}:${getDevPorts(Number(metroUrl.port)).api}`;
  const simulation = await loadSavedSimulation();
  const adapters = { ...createDeviceAdapters(apiUrl), billing: createFakeBilling(simulation) };
  return { adapters, controls: createDevControls(adapters, simulation) };
}

const preparedPhone = preparePhone();

/** The app on the real adapters with fake billing. A handle in the page's right margin opens the dev panel. */
export function PhoneRoot(): ReactNode {
  const { adapters, controls } = use(preparedPhone);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  return (
    <View style={styles.root}>
      <AppRoot adapters={adapters} />
      <Pressable role="button" aria-label="Dev panel" style={styles.handle} onPress={() => setIsPanelOpen(true)} />
      <Modal visible={isPanelOpen} presentationStyle="pageSheet" animationType="slide" onRequestClose={closePanel}>
        <DevPanel controls={controls} onReload={() => void reloadAppAsync()}>
          <Button title="Close" onPress={closePanel} />
        </DevPanel>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 14,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#88888866',
  },
});
