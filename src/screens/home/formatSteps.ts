import type { TFunction } from 'i18next';

import type { PlanStep } from '../../utils/plan/dailyPlan';

/** For example "12 reviews, 4 weak spots, Paper 1". */
export function formatSteps(steps: readonly PlanStep[], t: TFunction): string {
  return steps
    .map((step) =>
      step.type === 'paper'
        ? t('plan.step.paper', { paperId: step.paperId })
        : t(`plan.step.${step.type}`, { count: step.questionCount }),
    )
    .join(t('plan.separator'));
}
