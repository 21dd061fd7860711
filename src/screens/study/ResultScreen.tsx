import { useEffect, type ReactElement } from 'react';

import { ResultActions } from './ResultActions';
import { ResultProgress } from './ResultProgress';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { QuestionRow } from '../../components/question/QuestionRow';
import { Confetti } from '../../components/result/Confetti';
import { ScoreSummary } from '../../components/result/ScoreSummary';
import { useTranslation } from '../../components/translation';
import { closeFeedback } from '../../state/actions/studySet';
import { useStudySnapshot } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { findQuestions } from '../../utils/content/bank';
import { areInTomorrowsReviewSet } from '../../utils/study/nextStep';
import { getMissedIds } from '../../utils/study/studySet';
import type { ScreenProps } from '../navigation/routes';
import { AdBanner } from '../shared/AdBanner';
import { useOpenQuestion } from '../shared/useOpenQuestion';

const GOOD_SCORE_RATIO = 0.6;

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { studySet } = route.params;
  const { t } = useTranslation();
  const snapshot = useStudySnapshot();
  const stores = useStores();

  // The set can be resumed until its result has been shown.
  useEffect(() => {
    void closeFeedback(stores, studySet);
  }, [stores, studySet]);

  const missedQuestions = findQuestions(snapshot.bank, getMissedIds(studySet));
  const openQuestion = useOpenQuestion(missedQuestions);
  const missedCount = missedQuestions.length;
  const totalCount = studySet.questionIds.length;
  const correctCount = totalCount - missedCount;
  const isPerfect = missedCount === 0;

  function getSummaryText(): { headline: string; caption: string } {
    if (isPerfect) {
      const caption = t(studySet.isRetry ? 'result.perfectRetryCaption' : 'result.perfectCaption');
      return { headline: t('result.perfect'), caption };
    }
    const areAllReviewedTomorrow = areInTomorrowsReviewSet(
      missedQuestions.map(({ id }) => id),
      snapshot,
    );
    return {
      headline: correctCount / totalCount >= GOOD_SCORE_RATIO ? t('result.good') : t('result.low'),
      caption: t(areAllReviewedTomorrow ? 'result.missedReturn' : 'result.missedWeak', {
        count: missedCount,
      }),
    };
  }

  const listHeader = (
    <>
      <ScoreSummary
        correctCount={correctCount}
        totalCount={totalCount}
        isSuccess={isPerfect}
        {...getSummaryText()}
      />
      {!isPerfect && <SectionHeader title={t('result.missed')} />}
    </>
  );

  const listFooter = (
    <>
      <ResultProgress studySet={studySet} snapshot={snapshot} />
      <AdBanner />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      footer={<ResultActions studySet={studySet} snapshot={snapshot} />}
      overlay={isPerfect && <Confetti />}
    >
      <CardList
        items={missedQuestions}
        renderRow={(question) => <QuestionRow question={question} onPress={openQuestion} />}
        header={listHeader}
        footer={listFooter}
      />
    </Screen>
  );
}
