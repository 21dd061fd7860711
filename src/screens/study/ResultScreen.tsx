import { useEffect, type ReactElement } from 'react';

import { ResultActions } from './ResultActions';
import { ResultStepButton } from './ResultStepButton';
import { ResultSummary } from './ResultSummary';
import { ChapterRow } from '../../components/chapter/ChapterRow';
import { RowCard } from '../../components/primitives/Card';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Confetti } from '../../components/result/Confetti';
import { DoneForTodayLine } from '../../components/result/DoneForTodayLine';
import { MissedQuestionRow } from '../../components/result/MissedQuestionRow';
import { useTheme } from '../../components/theme/theme';
import { useTranslation } from '../../components/translation';
import { closeFeedback } from '../../state/actions/studySet';
import { useStores } from '../../state/storesContext';
import { usePlanInput } from '../../state/usePlanInput';
import { findChapter, findQuestions, getReviewableQuestions } from '../../utils/content/bank';
import { calculateDailyPlan } from '../../utils/plan/dailyPlan';
import { countMastery } from '../../utils/study/mastery';
import { findFinishedChapter } from '../../utils/study/milestones';
import { getResultStep } from '../../utils/study/resultStep';
import { getMissedIds } from '../../utils/study/studySet';
import type { ScreenProps } from '../navigation/routes';
import { AdBanner } from '../shared/AdBanner';
import { useOpenQuestion } from '../shared/useOpenQuestion';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { studySet } = route.params;
  const { source } = studySet;
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const planInput = usePlanInput();
  const { snapshot, fullBank } = planInput;
  const { bank } = snapshot;
  const stores = useStores();

  // The set can be resumed until its result has been shown.
  useEffect(() => {
    void closeFeedback(stores, studySet);
  }, [stores, studySet]);

  const missedIds = getMissedIds(studySet);
  const missedQuestions = findQuestions(bank, missedIds);
  const openQuestion = useOpenQuestion(missedQuestions);
  const hasFinishedChapter = findFinishedChapter(studySet, bank) !== undefined;
  const chapter =
    source.type === 'new' && !hasFinishedChapter ? findChapter(bank, source.chapterId) : undefined;
  const [planStep] = calculateDailyPlan(planInput).steps;
  // A finished chapter is the headline, and leads to the next chapter instead.
  const isDoneForToday = !planStep && !hasFinishedChapter;
  const doneLine = isDoneForToday && <DoneForTodayLine />;
  const actions = <ResultActions studySet={studySet} isHomePrimary={isDoneForToday} />;

  const listHeader = (
    <>
      <ResultSummary studySet={studySet} snapshot={snapshot} />
      {isLargeText && doneLine}
      {isLargeText && actions}
      {missedQuestions.length > 0 && <SectionHeader title={t('result.missed')} />}
    </>
  );

  const listFooter = (
    <>
      {chapter && (
        <RowCard>
          <ChapterRow
            chapter={chapter}
            counts={countMastery(getReviewableQuestions(bank, chapter.id), snapshot)}
            onPress={() => navigation.popTo('Chapter', { chapterId: chapter.id })}
          />
        </RowCard>
      )}
      <AdBanner />
    </>
  );

  // At large text, three pinned buttons would cover half of a small screen.
  const footer = (
    <>
      {!isLargeText && doneLine}
      <ResultStepButton
        step={getResultStep(studySet, snapshot, fullBank, planStep)}
        isOptional={isDoneForToday}
      />
      {!isLargeText && actions}
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer} overlay={missedIds.length === 0 && <Confetti />}>
      <CardList
        items={missedQuestions}
        renderRow={(question) => <MissedQuestionRow question={question} onPress={openQuestion} />}
        header={listHeader}
        footer={listFooter}
      />
    </Screen>
  );
}
