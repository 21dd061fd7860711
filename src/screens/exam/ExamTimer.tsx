import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, AppState, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/primitives/Chip';
import { useTranslation } from '../../components/translation';
import { runExamTimer } from '../../state/actions/examTimer';
import { useRemainingExamMs } from '../../state/examHooks';
import { useStores } from '../../state/storesContext';
import { formatDuration } from '../../utils/exam/mockExam';

const WARNING_THRESHOLD_MS = 60_000;

/** Shows the countdown, and runs it while the exam is on screen. */
export function ExamTimer(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const remainingMs = useRemainingExamMs();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const isLastMinute = remainingMs <= WARNING_THRESHOLD_MS;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsAppActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isFocused && isAppActive) return runExamTimer(stores);
  }, [stores, isFocused, isAppActive]);

  useEffect(() => {
    if (isLastMinute) AccessibilityInfo.announceForAccessibility(t('exam.lastMinute'));
  }, [isLastMinute, t]);

  return (
    <View style={styles.timer}>
      <Chip
        icon="timer-outline"
        label={t('exam.timeLeft', { time: formatDuration(remainingMs) })}
        background={isLastMinute ? 'dangerMuted' : 'primaryMuted'}
        foreground={isLastMinute ? 'danger' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ timer: { alignSelf: 'center' } });
