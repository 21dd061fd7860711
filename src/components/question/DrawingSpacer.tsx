import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChapterDrawing } from '../illustrations/ChapterArt';
import { FadeIn } from '../primitives/FadeIn';
import { spacing } from '../theme/tokens';

const MIN_DRAWING_SIZE = 56;
const MAX_DRAWING_SIZE = 104;

/** Takes spare height only, and shows the chapter's drawing if that is enough for it. */
export function DrawingSpacer({ chapterId }: { chapterId: number }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.spacer}
    >
      {height >= MIN_DRAWING_SIZE && (
        <View style={styles.drawing}>
          <FadeIn>
            <ChapterDrawing chapterId={chapterId} size={Math.min(height, MAX_DRAWING_SIZE)} />
          </FadeIn>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the parent's gap.
  spacer: { flexGrow: 3, marginTop: -spacing.md },
  drawing: { position: 'absolute', bottom: 0 },
});
