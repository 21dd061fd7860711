import { backupWalkthroughs } from './backupWalkthroughs';
import { examWalkthroughs } from './examWalkthroughs';
import { lessonWalkthroughs } from './lessonWalkthroughs';
import { paperWalkthroughs } from './paperWalkthroughs';
import { planWalkthroughs } from './planWalkthroughs';
import { progressWalkthroughs } from './progressWalkthroughs';
import { purchaseWalkthroughs } from './purchaseWalkthroughs';
import { quizWalkthroughs } from './quizWalkthroughs';
import { resultWalkthroughs } from './resultWalkthroughs';
import { searchWalkthroughs } from './searchWalkthroughs';
import { settingsWalkthroughs } from './settingsWalkthroughs';
import { studyWalkthroughs } from './studyWalkthroughs';

/** Every screen and lasting state. The screenshots and the accessibility test share it. */
export const walkthroughs = {
  ...studyWalkthroughs,
  ...progressWalkthroughs,
  ...planWalkthroughs,
  ...quizWalkthroughs,
  ...resultWalkthroughs,
  ...searchWalkthroughs,
  ...lessonWalkthroughs,
  ...examWalkthroughs,
  ...paperWalkthroughs,
  ...settingsWalkthroughs,
  ...purchaseWalkthroughs,
  ...backupWalkthroughs,
};
