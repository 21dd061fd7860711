import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaperOption } from './PaperOption';
import { QuestionLanguageCard } from './QuestionLanguageCard';
import { StartExamButton } from './StartExamButton';
import { ExamOption } from '../../components/exam/ExamOption';
import { ExamResultRow } from '../../components/exam/ExamResultRow';
import { FirstSittingRow } from '../../components/exam/FirstSittingRow';
import { RowCard } from '../../components/primitives/Card';
import { CardList } from '../../components/primitives/CardList';
import { CheckList } from '../../components/primitives/CheckList';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useEntitlementFlags, useToday } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { PAPER_IDS } from '../../utils/content/bank';
import {
  EXAM_FORMATS,
  EXAM_TYPES,
  isExamLocked,
  isPaperId,
  PASS_PERCENT,
  type ExamId,
  type ExamResult,
} from '../../utils/exam/mockExam';
import {
  chooseExamId,
  findFirstSitting,
  isRetake,
  listUnsatPaperIds,
} from '../../utils/exam/papers';
import type { ScreenProps } from '../navigation/routes';
import { ResumeExamCard } from '../shared/ResumeExamCard';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnlockLink } from '../shared/UnlockLink';

export function ExamSetupScreen({ navigation }: ScreenProps<'ExamSetup'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const today = useToday();
  const { unlockAll } = useEntitlementFlags();
  const unfinishedPaperId = useScreenStore(stores.exam, (state) => state.exam?.paperId);
  const results = useScreenStore(stores.exam, (state) => state.results);
  const [pressedExamId, setPressedExamId] = useState<ExamId>();
  const selectedExamId = chooseExamId(
    pressedExamId ?? unfinishedPaperId ?? null,
    results,
    unlockAll,
  );
  const firstSittings = PAPER_IDS.flatMap((paperId) => findFirstSitting(results, paperId) ?? []);
  const otherResults = results.filter((result) => !result.paperId || isRetake(result, results));
  const unsatPaperIds = listUnsatPaperIds(results);
  const openResult = (result: ExamResult): void => navigation.navigate('ExamResult', { result });

  const listHeader = (
    <>
      <ResumeExamCard />
      <SectionHeader title={t('exam.papers')} detail={t('exam.format', EXAM_FORMATS.full)} />
      <Text variant="caption" color="textMuted" style={styles.introduction}>
        {t('exam.papersIntroduction')}
      </Text>
      {firstSittings.length > 0 && (
        <RowCard>
          {firstSittings.map((result) => (
            <FirstSittingRow
              key={result.paperId}
              result={result}
              today={today}
              onPress={() => openResult(result)}
            />
          ))}
        </RowCard>
      )}
      {!unlockAll && <UnlockLink title={t('exam.unlockPapers')} />}
      {unlockAll && unsatPaperIds.length > 0 && (
        <View role="radiogroup" aria-label={t('exam.papers')} style={styles.options}>
          {unsatPaperIds.map((paperId) => (
            <PaperOption
              key={paperId}
              paperId={paperId}
              isInProgress={paperId === unfinishedPaperId}
              isSelected={paperId === selectedExamId}
              onSelect={setPressedExamId}
            />
          ))}
        </View>
      )}
      <SectionHeader title={t('exam.drawnExams')} />
      <View role="radiogroup" aria-label={t('exam.drawnExams')}>
        <RowCard>
          {EXAM_TYPES.filter((type) => !isExamLocked(type, unlockAll)).map((type) => (
            <ExamOption
              key={type}
              examId={type}
              description={t(unlockAll ? 'exam.format' : 'exam.freeFormat', EXAM_FORMATS[type])}
              isSelected={type === selectedExamId}
              onSelect={setPressedExamId}
            />
          ))}
        </RowCard>
      </View>
      {!unlockAll && <UnlockLink title={t('exam.unlockFull')} />}
      <QuestionLanguageCard />
      <SectionHeader title={t('exam.rulesTitle')} />
      <CheckList
        items={[
          t('exam.rulePassMark', { passPercent: PASS_PERCENT }),
          t('exam.ruleFeedback'),
          t('exam.ruleTimer'),
        ]}
      />
      {otherResults.length > 0 && <SectionHeader title={t('exam.pastResults')} />}
    </>
  );

  const footer = (
    <StartExamButton
      examId={selectedExamId}
      label={
        isPaperId(selectedExamId)
          ? t('exam.startPaper', { paperId: selectedExamId })
          : t('exam.start')
      }
    />
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('exam.title')} />} footer={footer}>
      <CardList
        items={[...otherResults].reverse()}
        header={listHeader}
        renderRow={(result) => <ExamResultRow result={result} onPress={() => openResult(result)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.sm },
  options: { gap: spacing.sm },
});
