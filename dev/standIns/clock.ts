import type { Clock } from '@/adapters/system';

import type { Simulation } from '../simulation';

export function createClock(simulation: Simulation): Clock {
  return { getNow: () => new Date(simulation.getSettings().now ?? Date.now()) };
}
