import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExamDateStep, LessonStep, ReminderStep } from './SetupSteps';
import { RowCard } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { setReminderEnabled } from '../../state/actions/reminderPermission';
import { updateSettings } from '../../state/actions/settings';
import { useAnswerCount, useSettings, useToday, useUnlockedBank } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { ReminderDeniedNotice } from '../settings/ReminderRows';

/** From this many answers on, a user is no longer offered the set-up. */
const ESTABLISHED_ANSWER_COUNT = 100;

export function SetupCard(): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const settings = useSettings();
  const today = useToday();
  const answerCount = useAnswerCount();
  const [firstLesson] = useUnlockedBank().lessons;
  const { isSetupDismissed, isFirstLessonOpened, examDate, reminderEnabled } = settings;
  const isComplete = isFirstLessonOpened && examDate !== null && reminderEnabled;
  // The completed card stays until the next launch, so that the last check mark is seen.
  const [wasCompleteAtLaunch] = useState(isComplete);
  const [hasRequestedReminder, setHasRequestedReminder] = useState(false);
  const isObsolete =
    answerCount >= ESTABLISHED_ANSWER_COUNT || (examDate !== null && examDate <= today);
  if (isSetupDismissed || wasCompleteAtLaunch || isObsolete) return null;

  async function enableReminder(): Promise<void> {
    await setReminderEnabled(stores, true);
    setHasRequestedReminder(true);
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {isComplete ? t('setup.completeTitle') : t('setup.title')}
        </Text>
        <Touchable
          aria-label={t('setup.hideLabel')}
          onPress={() => updateSettings(stores, { isSetupDismissed: true })}
          style={styles.hideButton}
        >
          <Text variant="caption" color="textMuted">
            {t('setup.hide')}
          </Text>
        </Touchable>
      </View>
      <RowCard>
        {firstLesson && <LessonStep lesson={firstLesson} />}
        <ExamDateStep />
        <ReminderStep onSave={enableReminder} />
      </RowCard>
      {hasRequestedReminder && settings.notificationPermission === 'denied' && (
        <ReminderDeniedNotice />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
  hideButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
