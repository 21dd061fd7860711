import type { ReactElement } from 'react';

import { formatSteps } from './formatSteps';
import { Notice } from '../../components/primitives/Notice';
import { useTranslation } from '../../components/translation';
import type { DailyPlan } from '../../utils/plan/dailyPlan';

/** Greets a user who is behind, and names what the plan leaves out. */
export function CatchUpNotice({ plan }: { plan: DailyPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { steps, deferredSteps, catchUpCause } = plan;
  const status = steps.length === 0 ? 'done' : (catchUpCause ?? 'fullDay');
  if (deferredSteps.length === 0 && status !== 'lateStart') return null;

  const lines = [t(`plan.notice.${status}.message`)];
  if (deferredSteps.length > 0) {
    lines.push(t('plan.deferredSteps', { steps: formatSteps(deferredSteps, t) }));
  }
  return (
    <Notice
      tone="success"
      icon="leaf-outline"
      title={t(`plan.notice.${status}.title`)}
      message={lines.join('\n')}
    />
  );
}
