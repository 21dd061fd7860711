import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { getChoiceText, type Question } from '../../utils/content/bank';
import { parseMarkup, stripMarkup } from '../../utils/content/markup';
import type { Language } from '../../utils/language';
import { useHiddenIndexes } from '../markedText/selfTest';
import { StemText } from '../markedText/StemText';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** The row has one phrase to hide. */
const ANSWER_INDEX = 0;

type AnswerRowProps = {
  question: Question;
  language: Language;
  memoText?: string;
  onOpen: (questionId: string) => void;
};

/** A stem with its answer and memo. In a self-test, the first press reveals both. */
export function AnswerRow({ question, language, memoText, onOpen }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hiddenIndexes, revealIndex] = useHiddenIndexes([ANSWER_INDEX]);
  const { stem, explanation } = question[language];
  const answer = stripMarkup(getChoiceText(question[language], question.correctIndex));

  function revealAnswer(): void {
    revealIndex(ANSWER_INDEX);
    AccessibilityInfo.announceForAccessibility(answer);
  }

  if (hiddenIndexes.includes(ANSWER_INDEX)) {
    return (
      <ListRow
        aria-label={`${stripMarkup(stem)} ${t('selfTest.blank')}`}
        accessibilityHint={t('reviewSheet.revealHint')}
        onPress={revealAnswer}
      >
        <StemText stem={stem} />
        <Text aria-hidden variant="bodyStrong" color="mask" style={styles.mask}>
          {answer}
        </Text>
      </ListRow>
    );
  }

  // The answer to a negated stem can be a false statement, which must not be memorized alone.
  const isNegated = parseMarkup(stem).some(({ isKey }) => isKey);
  return (
    <ListRow accessibilityHint={t('reviewSheet.openHint')} onPress={() => onOpen(question.id)}>
      <StemText stem={stem} />
      <Text variant="bodyStrong" color="success">
        {answer}
      </Text>
      {isNegated && (
        <Text variant="caption" color="textMuted">
          {stripMarkup(explanation)}
        </Text>
      )}
      {memoText !== undefined && (
        <View style={styles.memo}>
          <Icon name="create-outline" color="accentText" size={16} />
          <Text variant="caption" color="accentText" style={styles.memoText}>
            {memoText}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  mask: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    minWidth: MIN_TARGET_SIZE,
    borderRadius: spacing.xs,
    backgroundColor: colors.mask,
  },
  memo: { flexDirection: 'row', gap: spacing.xs },
  memoText: { flex: 1 },
}));
