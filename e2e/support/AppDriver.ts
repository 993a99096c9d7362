import { readFile } from 'node:fs/promises';

import { expect, type Download, type Locator, type Page } from '@playwright/test';

import { createRegionalSettings } from '@/dev/regions';
import type { SimulationSettings, Tier } from '@/dev/simulation';
import type { Credentials, StartingState } from '@/dev/startingState';
import { selectLanguage, type Language } from '@/domain/languages';
import { createTranslator, type Translate } from '@/locales/translator';

import { createCredentials } from './accounts';
import { PHONE } from './environment';
import { captureLargeText, captureScreen, checkAccessibility, emulatePhone } from './screens';

interface OpenOptions extends StartingState {
  /** The phone's appearance. Defaults to `light`. */
  appearance?: 'light' | 'dark';
  /** The account to sign in to. Defaults to a new one. */
  email?: string;
}

/** Opens the app in a page, and reaches the dev panel's controls without clicking. */
export class AppDriver {
  /** The signed-in account, after `open`. */
  credentials: Credentials | null = null;
  private language: Language = 'en';
  private translate = createTranslator(this.language);
  private unreadDownloads: Download[] = [];

  constructor(
    readonly page: Page,
    private readonly defaultLanguage?: Language,
  ) {
    page.on('download', (download) => this.unreadDownloads.push(download));
  }

  /** Translates into the language that the app was opened in. */
  readonly t: Translate = (key, values) => this.translate(key, values);

  /** Call it once for a page. */
  async open({ appearance = 'light', email, ...options }: OpenOptions = {}) {
    const state = { language: this.defaultLanguage, ...options };
    this.language = selectLanguage(createRegionalSettings(state.region ?? 'US', state.language).languageTags);
    this.translate = createTranslator(this.language);
    this.credentials = state.data === 'signedOut' ? null : await createCredentials(email);
    const pendingStarts = [{ state, credentials: this.credentials }];
    await this.page.exposeFunction('takeSiteslipStart', () => pendingStarts.pop() ?? null);
    await this.page.emulateMedia({ colorScheme: appearance });
    await emulatePhone(this.page, PHONE);
    await this.navigateTo(state.path ?? '/');
  }

  /** Starts the app afresh at `path`, with its data kept: a restart, or a link that opens it. */
  async navigateTo(path: string) {
    await this.page.evaluate(() => window.siteslipControls?.waitForDatabaseSaves());
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.siteslipControls, undefined, { timeout: 60_000 });
  }

  /** Changes the clock, connectivity, store or failures. */
  simulate(changes: Partial<SimulationSettings>) {
    return this.page.evaluate((settings) => window.siteslipControls!.simulation.updateSettings(settings), changes);
  }

  /** Changes the subscription in the store and on the server. */
  setTier(tier: Tier) {
    return this.page.evaluate((newTier) => window.siteslipControls!.setTier(newTier), tier);
  }

  /** Waits for a file to reach the share sheet, and returns the last one. A second call waits for a new file. */
  async readSharedFile() {
    await expect.poll(() => this.unreadDownloads.length, { message: 'shared files', timeout: 45_000 }).not.toBe(0);
    const download = this.unreadDownloads.splice(0).at(-1)!;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Runs `openPicker`, and picks `file` in the image or file picker that it opens. */
  async pickFile(openPicker: () => Promise<void>, file: { name: string; mimeType: string; buffer: Buffer }) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(file);
  }

  checkAccessibility() {
    return checkAccessibility(this.page);
  }

  /** Saves four images under `output/screenshots/<language>/`, and checks accessibility. `scrollTarget` is scrolled to the top first. */
  captureScreen(name: string, scrollTarget?: Locator) {
    return captureScreen(this.page, `${this.language}/${name}`, scrollTarget);
  }

  /** Saves two images with 200% text under `output/screenshots/<language>/`. */
  captureLargeText(name: string, scrollTarget?: Locator) {
    return captureLargeText(this.page, `${this.language}/${name}`, scrollTarget);
  }
}
