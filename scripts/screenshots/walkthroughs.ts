import { backupWalkthroughs } from './backupWalkthroughs';
import { examWalkthroughs } from './examWalkthroughs';
import { lessonWalkthroughs } from './lessonWalkthroughs';
import { quizWalkthroughs } from './quizWalkthroughs';
import { settingsWalkthroughs } from './settingsWalkthroughs';
import { studyWalkthroughs } from './studyWalkthroughs';

/** Every screen and lasting state. The screenshots and the accessibility test share it. */
export const walkthroughs = {
  ...studyWalkthroughs,
  ...quizWalkthroughs,
  ...lessonWalkthroughs,
  ...examWalkthroughs,
  ...settingsWalkthroughs,
  ...backupWalkthroughs,
};
