// What the screen catalog in e2e/screens can call in the preview's page.
import type { Language } from '../src/platform/common';

export interface RestartOptions {
  language: Language;
  /** Without one, the app is signed out. */
  sessionToken?: string;
  /** The routes of the root stack, from the bottom. Defaults to the app's first screen. */
  routes?: { name: string; params?: object }[];
}

export interface PreviewController {
  /** Remounts the app with an empty cache, which takes a fraction of the time of a page load. */
  restartApp: (options: RestartOptions) => Promise<void>;
  /** Emulates the system's text size. Call it once, before `restartApp`. */
  applyFontScale: (fontScale: number) => void;
}

declare global {
  interface Window {
    preview: PreviewController;
  }
}
