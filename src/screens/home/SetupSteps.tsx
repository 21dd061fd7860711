import type { ReactElement } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { SetupRow } from '../../components/home/SetupRow';
import { LessonArt } from '../../components/lesson/LessonArt';
import { IconTile } from '../../components/primitives/IconTile';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useSettings, useToday } from '../../state/hooks';
import { calculateReadingMinutes, type Lesson } from '../../utils/content/lesson';
import { ReminderTimePicker } from '../settings/ReminderRows';
import { ExamDatePicker } from '../shared/ExamDateRow';
import { useLessonNavigation } from '../shared/useLessonNavigation';

export function LessonStep({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { explanationLanguage } = useContentLanguage();
  const { openLesson } = useLessonNavigation();
  const { isFirstLessonOpened } = useSettings();
  return (
    <SetupRow
      art={<LessonArt lesson={lesson} size={44} />}
      title={t('setup.lesson')}
      caption={t('lesson.offerCaption', {
        title: lesson.title[explanationLanguage],
        count: calculateReadingMinutes(lesson, explanationLanguage),
      })}
      isDone={isFirstLessonOpened}
      onPress={() => openLesson(lesson.id)}
    />
  );
}

export function ExamDateStep(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { examDate } = useSettings();
  const today = useToday();
  return (
    <ExamDatePicker>
      {(openPicker) => (
        <SetupRow
          art={<IconTile icon="calendar-outline" />}
          title={t('setup.examDate')}
          caption={examDate ? formatDay(examDate, today) : t('setup.examDateCaption')}
          isDone={examDate !== null}
          onPress={openPicker}
        />
      )}
    </ExamDatePicker>
  );
}

export function ReminderStep({ onSave }: { onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { reminderEnabled, reminderTime } = useSettings();
  return (
    <ReminderTimePicker onSave={onSave}>
      {(openPicker) => (
        <SetupRow
          art={<IconTile icon="notifications-outline" />}
          title={t('setup.reminder')}
          caption={
            reminderEnabled ? t('setup.reminderTime', { reminderTime }) : t('setup.reminderCaption')
          }
          isDone={reminderEnabled}
          onPress={openPicker}
        />
      )}
    </ReminderTimePicker>
  );
}
