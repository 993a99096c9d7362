import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSimulation, type Simulation } from './simulation';

const STORAGE_KEY = 'dev.simulation';

/** Returns a simulation whose settings survive a reload, on a phone and in a browser. */
export async function loadSavedSimulation(): Promise<Simulation> {
  const simulation = createSimulation(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  simulation.subscribe(() => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(simulation.getSettings())));
  return simulation;
}
