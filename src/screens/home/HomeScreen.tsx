import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatchUpNotice } from './CatchUpNotice';
import { FullPaceLink } from './FullPaceLink';
import { SetupCard } from './SetupCard';
import { ShortcutGrid } from './ShortcutGrid';
import { TodayCard } from './TodayCard';
import { ChapterRow } from '../../components/chapter/ChapterRow';
import { StreakIcon } from '../../components/home/StreakIcon';
import { RowCard } from '../../components/primitives/Card';
import { IconButton } from '../../components/primitives/IconButton';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { StatRow } from '../../components/primitives/StatRow';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useAnswerCount, useCurrentStreak } from '../../state/hooks';
import { usePlanInput } from '../../state/usePlanInput';
import { findChapter, getChapterLessons, getReviewableQuestions } from '../../utils/content/bank';
import { calculateDailyPlan } from '../../utils/plan/dailyPlan';
import { isIdleAfterExam } from '../../utils/plan/planInput';
import { countMastery } from '../../utils/study/mastery';
import { countQuestions } from '../../utils/study/reviewState';
import { GlossaryLink } from '../glossary/GlossaryLink';
import type { ScreenProps } from '../navigation/routes';
import { AdBanner } from '../shared/AdBanner';
import { ExamDateRow, RemoveExamDateRow } from '../shared/ExamDateRow';
import { ResumeExamCard } from '../shared/ResumeExamCard';
import { ResumeSetCard } from '../shared/ResumeSetCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const planInput = usePlanInput();
  const streak = useCurrentStreak();
  const answerCount = useAnswerCount();
  const plan = calculateDailyPlan(planInput);
  const { snapshot, fullBank, examDate } = planInput;
  const { bank, reviewStates, today } = snapshot;
  const counts = countQuestions(getReviewableQuestions(bank), reviewStates, today);
  const chapterCounts = {
    unlockedCount: bank.chapters.length,
    totalCount: fullBank.chapters.length,
  };

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1} style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="stats-chart-outline"
        size={23}
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );

  return (
    <Screen header={header}>
      <TodayCard planInput={planInput} plan={plan} counts={counts} />
      {!isIdleAfterExam(planInput) && <CatchUpNotice plan={plan} />}
      <ResumeSetCard />
      <ResumeExamCard />
      {examDate !== null && examDate < today && (
        <RowCard>
          <ExamDateRow />
          <RemoveExamDateRow />
        </RowCard>
      )}
      <StatRow
        stats={[
          { label: t('stats.streak'), value: `${streak}`, icon: <StreakIcon streak={streak} /> },
          { label: t('stats.dueToday'), value: `${counts.dueCount}` },
          { label: t('stats.answers', { count: answerCount }), value: `${answerCount}` },
          {
            label: t('stats.seen'),
            value: `${counts.seenCount}`,
            suffix: `/${fullBank.questions.length}`,
          },
        ]}
      />
      <SetupCard />
      {plan.fullBankDailyCount !== null && <FullPaceLink dailyCount={plan.fullBankDailyCount} />}
      <ShortcutGrid />
      <SectionHeader
        title={t('home.chapters')}
        detail={
          chapterCounts.unlockedCount < chapterCounts.totalCount
            ? t('home.openChapters', chapterCounts)
            : undefined
        }
      />
      <RowCard>
        {fullBank.chapters.map((chapter) => {
          const isLocked = !findChapter(bank, chapter.id);
          return (
            <ChapterRow
              key={chapter.id}
              chapter={chapter}
              counts={countMastery(getReviewableQuestions(fullBank, chapter.id), snapshot)}
              lessonCount={getChapterLessons(fullBank, chapter.id).length}
              isLocked={isLocked}
              onPress={() =>
                navigation.navigate(isLocked ? 'Unlock' : 'Chapter', { chapterId: chapter.id })
              }
            />
          );
        })}
      </RowCard>
      <GlossaryLink />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: 10,
    paddingVertical: spacing.sm,
  },
  wordmark: { flex: 1 },
});
