import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { QuestionRow } from './QuestionRow';
import type { Question } from '../../utils/content/bank';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** Exceeds the screen width, so a drag to the right is left to the stack's swipe-back gesture. */
const RIGHTWARD_DRAG_THRESHOLD = 1000;

type BookmarkRowProps = {
  question: Question;
  onPress: (questionId: string) => void;
  /** Resolves to false when the bookmark could not be removed. */
  onRemove: () => Promise<boolean>;
};

export function BookmarkRow({ question, onPress, onRemove }: BookmarkRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the finger, so releasing a swipe can also complete a press.
  const isSwipingRef = useRef(false);

  async function removeRow(): Promise<void> {
    if (!(await onRemove())) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={RIGHTWARD_DRAG_THRESHOLD}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableOpen={removeRow}
      renderRightActions={() => (
        <View aria-hidden style={styles.removeAction}>
          <Icon name="trash-outline" color="onPrimary" />
          <Text variant="captionStrong" color="onPrimary">
            {t('bookmarks.remove')}
          </Text>
        </View>
      )}
    >
      <QuestionRow
        question={question}
        onPress={(questionId) => {
          if (!isSwipingRef.current) onPress(questionId);
        }}
        accessibilityActions={[{ name: 'remove', label: t('bookmarks.removeLabel') }]}
        onAccessibilityAction={removeRow}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  removeAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 88,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
}));
