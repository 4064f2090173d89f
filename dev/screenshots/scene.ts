import type { PreviewPage } from "../preview-page";

/** One screen in one state. Each file in scenes/ exports a list of them as its default. */
export interface Scene {
  name: string;
  /** Who is signed in at the start; the default is the foreman, and null is nobody. */
  username?: string | null;
  /** Navigates from Projects, or from Sign-in, to the state to capture. */
  prepareScreen(phone: PreviewPage): Promise<void>;
}
