import type { FakeControls } from '../fakes';

declare global {
  interface Window {
    /** Set by the page that runs the app, for the dev panel around it and for Playwright. */
    fakeControls: FakeControls;
    setFontScale(fontScale: number): void;
  }
}
