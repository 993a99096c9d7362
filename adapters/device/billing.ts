import { StoreUnavailableError, type Billing } from '../billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new StoreUnavailableError();
}

/** The app links no store billing library, so it reports the store as unavailable. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
