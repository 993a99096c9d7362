import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import palette from '@/components/ui/palette.json';

import type { DevControls } from '../devControls';
import { REGION_CODES } from '../regions';
import { LatestSignInCode } from './LatestSignInCode';
import { OptionRow } from './OptionRow';

interface DevPanelProps extends PropsWithChildren {
  controls: DevControls;
  /** False on a phone, which has its own connection, contacts, printer and disk. */
  hasSimulatedDevice?: boolean;
  onReload(): void;
}

export function DevPanel({ controls, hasSimulatedDevice, onReload, children }: DevPanelProps): ReactNode {
  const { subscribe, getSettings, updateSettings } = controls.simulation;
  const settings = useSyncExternalStore(subscribe, getSettings);
  const [errorMessage, setErrorMessage] = useState('');

  function reportOutcome(action: Promise<void>): void {
    action.then(
      () => setErrorMessage(''),
      (error: Error) => setErrorMessage(error.message),
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Dev panel
      </Text>
      <LatestSignInCode controls={controls} />
      {errorMessage !== '' && <Text style={styles.error}>{errorMessage}</Text>}
      <OptionRow
        label="Load sample data"
        options={REGION_CODES}
        onSelect={(region) => reportOutcome(controls.loadSampleData(region).then(onReload))}
      />
      <OptionRow
        label="Entitlement"
        options={['free', 'pro', 'expired']}
        selectedOption={settings.tier}
        onSelect={(tier) => reportOutcome(controls.setTier(tier))}
      />
      <OptionRow
        label="Next purchase"
        options={['purchased', 'cancelled', 'pending', 'failed', 'unavailable', 'hung']}
        selectedOption={settings.purchaseOutcome}
        onSelect={(purchaseOutcome) => updateSettings({ purchaseOutcome })}
      />
      {hasSimulatedDevice && (
        <>
          <OptionRow
            label="Connectivity"
            options={['online', 'offline']}
            selectedOption={settings.isConnected ? 'online' : 'offline'}
            onSelect={(option) => updateSettings({ isConnected: option === 'online' })}
          />
          <OptionRow
            label="Contact picker"
            options={['picked', 'cancelled', 'denied', 'unreadable']}
            selectedOption={settings.contactOutcome}
            onSelect={(contactOutcome) => updateSettings({ contactOutcome })}
          />
          <OptionRow
            label="Printer"
            options={['printed', 'failed', 'hung']}
            selectedOption={settings.printOutcome}
            onSelect={(printOutcome) => updateSettings({ printOutcome })}
          />
          <OptionRow
            label="Disk"
            options={['has space', 'full']}
            selectedOption={settings.isDiskFull ? 'full' : 'has space'}
            onSelect={(option) => updateSettings({ isDiskFull: option === 'full' })}
          />
        </>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: palette.light.surface },
  content: { gap: 16, padding: 20, paddingVertical: 32 },
  title: { fontSize: 22, fontWeight: '700', color: palette.light.text },
  error: { color: palette.light.danger },
});
