import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { QuestionTag } from './QuestionTag';
import type { Question } from '../../utils/content/bank';
import { StemText } from '../markedText/StemText';
import { ListRow } from '../primitives/ListRow';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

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
  const { language } = useTranslation();
  return (
    <ListRow hasChevron onPress={() => onPress(question.id)} {...accessibilityProps}>
      <View style={styles.content}>
        {tag ?? <QuestionTag question={question} />}
        {stem ?? <StemText variant="bodyMedium" stem={question[language].stem} />}
        {children}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
