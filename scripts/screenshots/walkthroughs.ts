import { backupWalkthroughs } from './backupWalkthroughs';
import { examWalkthroughs } from './examWalkthroughs';
import { lessonWalkthroughs } from './lessonWalkthroughs';
import { quizWalkthroughs } from './quizWalkthroughs';
import { resultWalkthroughs } from './resultWalkthroughs';
import { searchWalkthroughs } from './searchWalkthroughs';
import { settingsWalkthroughs } from './settingsWalkthroughs';
import { studyWalkthroughs } from './studyWalkthroughs';

/** Every screen and lasting state. The screenshots and the accessibility test share it. */
export const walkthroughs = {
  ...studyWalkthroughs,
  ...quizWalkthroughs,
  ...resultWalkthroughs,
  ...searchWalkthroughs,
  ...lessonWalkthroughs,
  ...examWalkthroughs,
  ...settingsWalkthroughs,
  ...backupWalkthroughs,
};
