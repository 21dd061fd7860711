import type { ReactElement } from 'react';

import { usePlatformComponents } from '../../components/platform/platformComponents';
import { IconRow } from '../../components/primitives/IconRow';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { updateSettings } from '../../state/actions/settings';
import { useSettings, useToday } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { addLocalDays, getLocalDay, parseLocalDay } from '../../utils/localDay';

const SUGGESTED_DAYS_AHEAD = 30;

export function ExamDateRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { DateTimePicker } = usePlatformComponents();
  const { formatDay } = useDateFormatter();
  const { examDate } = useSettings();
  const today = useToday();
  const isPast = examDate !== null && examDate < today;
  const initialDay = examDate && !isPast ? examDate : addLocalDays(today, SUGGESTED_DAYS_AHEAD);
  const value = examDate ? formatDay(examDate, today) : t('examDate.notSet');
  return (
    <DateTimePicker
      mode="date"
      title={t('examDate.title')}
      value={parseLocalDay(initialDay)}
      minimumDate={parseLocalDay(today)}
      onConfirm={(date) => updateSettings(stores, { examDate: getLocalDay(date) })}
    >
      {(openPicker) => (
        <IconRow
          hasChevron
          icon="calendar-outline"
          title={isPast ? t('examDate.setNew') : t('examDate.title')}
          value={isPast ? undefined : value}
          onPress={openPicker}
        />
      )}
    </DateTimePicker>
  );
}

export function RemoveExamDateRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  return (
    <IconRow
      icon="close-circle-outline"
      title={t('examDate.remove')}
      onPress={() => updateSettings(stores, { examDate: null })}
    />
  );
}
