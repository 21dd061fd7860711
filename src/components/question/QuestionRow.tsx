import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { QuestionTag } from './QuestionTag';
import type { Question } from '../../utils/content/bank';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { StemText } from '../markedText/StemText';
import { ListRow } from '../primitives/ListRow';
import { spacing } from '../theme/tokens';

type QuestionRowProps = AccessibilityProps & {
  question: Question;
  onPress: (questionId: string) => void;
  /** By default the chapter and topic. */
  tag?: ReactNode;
  /** By default the plain stem. */
  stem?: ReactNode;
  /** Shown under the stem. */
  children?: ReactNode;
};

export function QuestionRow({
  question,
  onPress,
  tag,
  stem,
  children,
  ...accessibilityProps
}: QuestionRowProps): ReactElement {
  const { questionLanguage } = useContentLanguage();
  return (
    <ListRow
      hasChevron
      accessibilityLanguage={questionLanguage}
      onPress={() => onPress(question.id)}
      {...accessibilityProps}
    >
      <View style={styles.content}>
        {tag ?? <QuestionTag question={question} />}
        <LanguageScope language={questionLanguage}>
          {stem ?? <StemText variant="bodyMedium" stem={question[questionLanguage].stem} />}
        </LanguageScope>
        {children}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
