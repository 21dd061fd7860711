import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { getChoiceText, type Question } from '../../utils/content/bank';
import { parseMarkup, stripMarkup } from '../../utils/content/markup';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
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
  memoText?: string;
  onOpen: (questionId: string) => void;
};

/** A stem with its answer and memo. In a self-test, the first press reveals both. */
export function AnswerRow({ question, memoText, onOpen }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hiddenIndexes, revealIndex] = useHiddenIndexes([ANSWER_INDEX]);
  const { questionLanguage, explanationLanguage } = useContentLanguage();
  const { stem } = question[questionLanguage];
  const answer = getChoiceText(question[questionLanguage], question.correctIndex);
  const isHidden = hiddenIndexes.includes(ANSWER_INDEX);
  // The answer to a negated stem can be a false statement, which must not be memorized alone.
  const isNegated = parseMarkup(stem).some(({ isKey }) => isKey);

  function revealAnswer(): void {
    revealIndex(ANSWER_INDEX);
    AccessibilityInfo.announceForAccessibility(answer);
  }

  return (
    <ListRow
      aria-label={isHidden ? `${stripMarkup(stem)} ${t('selfTest.blank')}` : undefined}
      accessibilityHint={isHidden ? t('reviewSheet.revealHint') : t('reviewSheet.openHint')}
      accessibilityLanguage={questionLanguage}
      onPress={isHidden ? revealAnswer : () => onOpen(question.id)}
    >
      <LanguageScope language={questionLanguage}>
        <StemText stem={stem} />
        <Text
          aria-hidden={isHidden}
          variant="bodyStrong"
          color={isHidden ? 'mask' : 'success'}
          style={isHidden && styles.mask}
        >
          {answer}
        </Text>
      </LanguageScope>
      {!isHidden && isNegated && (
        <LanguageScope language={explanationLanguage}>
          <Text variant="caption" color="textMuted">
            {stripMarkup(question[explanationLanguage].explanation)}
          </Text>
        </LanguageScope>
      )}
      {!isHidden && memoText !== undefined && (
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
