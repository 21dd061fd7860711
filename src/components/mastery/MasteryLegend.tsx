import type { ReactElement } from 'react';

import { COLOR_BY_MASTERY_STATUS } from './masteryColors';
import { MASTERY_STATUSES, type MasteryCounts } from '../../utils/study/mastery';
import { Legend } from '../charts/Legend';
import { useTranslation } from '../translation';

/** The key to MasteryBar's colors, and its text equivalent. */
export function MasteryLegend({ counts }: { counts: MasteryCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Legend
      entries={MASTERY_STATUSES.map((status) => ({
        label: t(`mastery.legend.${status}`, counts),
        color: COLOR_BY_MASTERY_STATUS[status],
      }))}
    />
  );
}
