import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { usePlanInput } from '../../state/usePlanInput';
import { schedulePapers, type PlannedPaper } from '../../utils/plan/paperSchedule';

type PaperSchedule = {
  plannedPapers: PlannedPaper[];
  appendPlannedDay: (text: string, paper: PlannedPaper) => string;
};

export function usePaperSchedule(): PaperSchedule {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const planInput = usePlanInput();
  const { today } = planInput.snapshot;
  return {
    plannedPapers: schedulePapers(planInput),
    appendPlannedDay: (status, { day }) =>
      day === today
        ? t('plan.plannedForToday', { status })
        : t('plan.plannedFor', { status, day: formatDay(day, today) }),
  };
}
