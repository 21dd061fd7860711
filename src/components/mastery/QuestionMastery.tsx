import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasteryChip } from './MasteryChip';
import { useNextStepText } from './useNextStepText';
import { getMasteryStatus } from '../../utils/study/mastery';
import type { StudySnapshot } from '../../utils/study/studySource';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

type QuestionMasteryProps = { questionId: string; snapshot: StudySnapshot };

/** A question's status, and what happens to it next. */
export function QuestionMastery({ questionId, snapshot }: QuestionMasteryProps): ReactElement {
  return (
    <View style={styles.line}>
      <MasteryChip status={getMasteryStatus(questionId, snapshot)} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {useNextStepText(questionId, snapshot)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
