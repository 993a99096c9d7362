import type { DevControls } from '../devControls';
import type { Credentials, StartingState } from '../startingState';

declare global {
  interface Window {
    /** Set just before the app mounts. */
    siteslipControls?: DevControls & { waitForDatabaseSaves(): Promise<void>; setFontScale(scale: number): void };
    /** Exposed by the Playwright fixtures. It returns the starting state once, and null after a reload. */
    takeSiteslipStart?(): Promise<{ state: StartingState; credentials: Credentials | null } | null>;
  }
}
