import type { ReactElement } from 'react';

import { ChapterScoreRow } from '../../components/exam/ChapterScoreRow';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { RowCard } from '../../components/primitives/Card';
import { CardList } from '../../components/primitives/CardList';
import { DoubleTapGuard } from '../../components/primitives/DoubleTapGuard';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { StatRow } from '../../components/primitives/StatRow';
import { Text } from '../../components/primitives/Text';
import { QuestionRow } from '../../components/question/QuestionRow';
import { Confetti } from '../../components/result/Confetti';
import { ScoreSummary } from '../../components/result/ScoreSummary';
import { useTranslation } from '../../components/translation';
import { startRetrySet } from '../../state/actions/studySet';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { getChoiceText } from '../../utils/content/bank';
import {
  calculateChapterScores,
  calculateScore,
  countAnswersToPass,
  formatDuration,
  PASS_PERCENT,
} from '../../utils/exam/mockExam';
import type { ScreenProps } from '../navigation/routes';
import { AdBanner } from '../shared/AdBanner';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function ExamResultScreen({ navigation, route }: ScreenProps<'ExamResult'>): ReactElement {
  const { type, items, durationMs } = route.params.result;
  const { t, language } = useTranslation();
  const { openQuestion } = useStudyNavigation();
  const stores = useStores();
  const bank = useUnlockedBank();
  const chapterScores = calculateChapterScores(items, useFullBank());
  const examScore = calculateScore(items);
  const { correctCount, totalCount, percent, isPassed } = examScore;
  const misses = items.flatMap(({ questionId, chosenIndex, isCorrect }) => {
    const question = bank.questionsById.get(questionId);
    return question && !isCorrect ? { question, chosenIndex } : [];
  });

  async function retryMisses(): Promise<void> {
    const missedIds = misses.map(({ question }) => question.id);
    const commitResult = await startRetrySet(stores, { type: 'weak' }, missedIds);
    if (commitResult === 'changed') navigation.navigate('Quiz');
  }

  const listHeader = (
    <>
      <ScoreSummary
        correctCount={correctCount}
        totalCount={totalCount}
        isSuccess={isPassed}
        headline={isPassed ? t('exam.passed') : t('exam.notPassed')}
        caption={
          isPassed
            ? t('exam.passedCaption')
            : t('exam.shortfall', { count: countAnswersToPass(examScore) })
        }
      />
      <StatRow
        stats={[
          { label: t('stats.score'), value: `${percent}%` },
          { label: t('stats.passMark'), value: `${PASS_PERCENT}%` },
          { label: t('stats.timeTaken'), value: formatDuration(durationMs) },
        ]}
      />
      <SectionHeader title={t('exam.byChapter')} />
      <RowCard>
        {chapterScores.map(({ chapter, score }) => (
          <ChapterScoreRow key={chapter.id} chapter={chapter} score={score} />
        ))}
      </RowCard>
      {misses.length > 0 && <SectionHeader title={t('result.missed')} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t(`exam.types.${type}`)} />}
      footer={
        <ButtonRow>
          <Button
            variant={misses.length > 0 ? 'secondary' : 'primary'}
            label={t('common.home')}
            onPress={navigation.popToTop}
          />
          {misses.length > 0 && <Button label={t('result.retryMissed')} onPress={retryMisses} />}
        </ButtonRow>
      }
      overlay={
        <>
          {correctCount === totalCount && <Confetti />}
          <DoubleTapGuard />
        </>
      }
    >
      <CardList
        items={misses}
        header={listHeader}
        footer={<AdBanner />}
        renderRow={({ question, chosenIndex }) => (
          <QuestionRow question={question} onPress={openQuestion}>
            <Text variant="caption" color="danger">
              {chosenIndex === null
                ? t('exam.leftBlank')
                : t('exam.yourAnswer', { text: getChoiceText(question[language], chosenIndex) })}
            </Text>
            <Text variant="caption" color="success">
              {t('quiz.answer', { text: getChoiceText(question[language], question.correctIndex) })}
            </Text>
          </QuestionRow>
        )}
      />
    </Screen>
  );
}
