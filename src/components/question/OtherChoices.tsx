import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGradedStatus } from './ChoiceList';
import { QuestionChoice } from './QuestionChoice';
import type { Question } from '../../utils/content/bank';
import { FadeIn } from '../primitives/FadeIn';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type OtherChoicesProps = {
  question: Question;
  choiceOrder: readonly number[];
  chosenIndex: number | null;
};

/** One row that expands to the wrong choices that were not chosen, with their notes. */
export function OtherChoices({
  question,
  choiceOrder,
  chosenIndex,
}: OtherChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const choiceIndexes = choiceOrder.filter(
    (choiceIndex) => getGradedStatus(question, choiceIndex, chosenIndex) === 'dimmed',
  );
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="captionStrong" color="primary" isCentered style={styles.label}>
          {choiceIndexes.length === 2 ? t('quiz.otherTwo') : t('quiz.otherThree')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" size={16} />
      </Touchable>
      {isExpanded && (
        <FadeIn>
          <View style={styles.list}>
            {choiceIndexes.map((choiceIndex) => (
              <QuestionChoice
                key={choiceIndex}
                role="group"
                status="dimmed"
                question={question}
                choiceIndex={choiceIndex}
              />
            ))}
          </View>
        </FadeIn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  list: { gap: 10, paddingBottom: spacing.md },
});
