import type { MasteryStatus } from '../../utils/study/mastery';
import type { ColorName } from '../theme/tokens';

export const COLOR_BY_MASTERY_STATUS: Record<MasteryStatus, ColorName> = {
  known: 'success',
  weak: 'accent',
  unseen: 'border',
};
