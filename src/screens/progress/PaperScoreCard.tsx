import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { PassMarkBar } from '../../components/progress/PassMarkBar';
import { createStylesHook } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { calculateScore, EXAM_FORMATS, PASS_PERCENT } from '../../utils/exam/mockExam';
import { listFirstSittings, type PaperResult } from '../../utils/exam/papers';
import { useStackNavigation } from '../navigation/routes';
import { usePaperSchedule } from '../shared/usePaperSchedule';

/** The latest first sitting of a paper, or the way to sit one. */
export function PaperScoreCard(): ReactElement {
  const styles = useStyles();
  const sittings = listFirstSittings(useScreenStore(useStores().exam, (state) => state.results));
  const sitting = sittings.at(-1);
  return (
    <View style={styles.card}>
      {sitting ? (
        <SittingScore sitting={sitting} previousSitting={sittings.at(-2)} />
      ) : (
        <PaperPrompt />
      )}
      <NextPaperCaption />
    </View>
  );
}

type SittingScoreProps = { sitting: PaperResult; previousSitting: PaperResult | undefined };

function SittingScore({ sitting, previousSitting }: SittingScoreProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent } = calculateScore(sitting.items);

  function getCaption(): string {
    const { paperId } = sitting;
    if (!previousSitting) return t('exam.paper', { paperId });
    const paperIds = { paperId, previousPaperId: previousSitting.paperId };
    const difference = percent - calculateScore(previousSitting.items).percent;
    if (difference === 0) return t('paperScore.unchanged', paperIds);
    return t(difference > 0 ? 'paperScore.increased' : 'paperScore.decreased', {
      ...paperIds,
      pointCount: Math.abs(difference),
    });
  }

  return (
    <View accessible role="summary" style={styles.score}>
      <View>
        <Text variant="caption" color="onHeroMuted">
          {sitting.practicedCount
            ? t('paperScore.partlySeen', { practicedCount: sitting.practicedCount })
            : t('paperScore.unseen')}
        </Text>
        <View style={styles.scoreLine}>
          <Text variant="score" color="onHero">{`${percent}%`}</Text>
          <Text variant="caption" color="onHeroMuted" style={styles.caption}>
            {getCaption()}
          </Text>
        </View>
      </View>
      <PassMarkBar percent={percent} />
    </View>
  );
}

function PaperPrompt(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { unlockAll } = useEntitlementFlags();
  return (
    <>
      <View style={styles.prompt}>
        <Text role="heading" variant="title" color="onHero">
          {t('paperScore.promptTitle')}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('paperScore.promptMessage', {
            questionCount: EXAM_FORMATS.full.questionCount,
            passPercent: PASS_PERCENT,
          })}
        </Text>
      </View>
      {unlockAll ? (
        <Button
          variant="heroPrimary"
          label={t('paperScore.choose')}
          onPress={() => navigation.navigate('ExamSetup')}
        />
      ) : (
        <Button
          variant="heroSecondary"
          icon="lock-closed-outline"
          label={t('exam.unlockPapers')}
          onPress={() => navigation.navigate('Unlock')}
        />
      )}
    </>
  );
}

function NextPaperCaption(): ReactElement | null {
  const { t } = useTranslation();
  const { plannedPapers, appendPlannedDay } = usePaperSchedule();
  const [nextPaper] = plannedPapers;
  if (!nextPaper) return null;
  return (
    <Text variant="caption" color="onHeroMuted">
      {appendPlannedDay(t('exam.paper', { paperId: nextPaper.paperId }), nextPaper)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  score: { gap: spacing.xs },
  scoreLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  caption: { flexShrink: 1 },
  prompt: { gap: spacing.xs, marginBottom: spacing.xs },
}));
