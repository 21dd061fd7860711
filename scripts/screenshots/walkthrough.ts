import type { PreviewApp } from '../preview/PreviewApp';

/** Opens a series of states on a fresh install, and calls `captureState` in each. */
export type Walkthrough = (
  app: PreviewApp,
  captureState: (stateName: string) => Promise<void>,
) => Promise<void>;

export const WALKTHROUGH_START_TIME = '2027-10-22T09:41:00+09:00';
