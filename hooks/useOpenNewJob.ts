import { router } from 'expo-router';

import { canCreateJob } from '@/db/jobs';

import { openPaywall } from './navigation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns a function that opens the editor on a new job, or the Paywall when the free limit is reached. */
export function useOpenNewJob(): (params?: { clientId: string }) => void {
  const isAllowed = useDatabaseQuery(['canCreateJob'], canCreateJob);
  return (params) => (isAllowed ? router.navigate({ pathname: '/jobs/new', params }) : openPaywall('jobLimit'));
}
