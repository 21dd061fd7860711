import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { QuestionTag } from './QuestionTag';
import type { Question } from '../../utils/bank';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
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
  tag = <QuestionTag question={question} />,
  stem = <Text variant="bodyMedium">{question.stem}</Text>,
  children,
  ...accessibilityProps
}: QuestionRowProps): ReactElement {
  return (
    <ListRow hasChevron onPress={() => onPress(question.id)} {...accessibilityProps}>
      <View style={styles.content}>
        {tag}
        {stem}
        {children}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
