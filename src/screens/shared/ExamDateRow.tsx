import type { ReactElement } from 'react';

import {
  usePlatformComponents,
  type DateTimePickerProps,
} from '../../components/platform/platformComponents';
import { IconRow } from '../../components/primitives/IconRow';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { saveExamDate, updateSettings } from '../../state/actions/settings';
import { useSettings, useToday } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { addLocalDays, getLocalDay, parseLocalDay } from '../../utils/localDay';

const SUGGESTED_DAYS_AHEAD = 30;

export function ExamDatePicker({ children }: Pick<DateTimePickerProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { DateTimePicker } = usePlatformComponents();
  const { examDate } = useSettings();
  const today = useToday();
  const initialDay =
    examDate && examDate >= today ? examDate : addLocalDays(today, SUGGESTED_DAYS_AHEAD);
  return (
    <DateTimePicker
      mode="date"
      title={t('examDate.title')}
      value={parseLocalDay(initialDay)}
      minimumDate={parseLocalDay(today)}
      onConfirm={(date) => saveExamDate(stores, getLocalDay(date))}
    >
      {children}
    </DateTimePicker>
  );
}

export function ExamDateRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { examDate } = useSettings();
  const today = useToday();
  const isPast = examDate !== null && examDate < today;
  const value = examDate ? formatDay(examDate, today) : t('examDate.notSet');
  return (
    <ExamDatePicker>
      {(openPicker) => (
        <IconRow
          hasChevron
          icon="calendar-outline"
          title={isPast ? t('examDate.setNew') : t('examDate.title')}
          value={isPast ? undefined : value}
          onPress={openPicker}
        />
      )}
    </ExamDatePicker>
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
