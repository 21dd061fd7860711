import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { BlockProps } from './blockProps';
import { BADGE_SIZE, NumberBadge } from './NumberBadge';
import { MarkedText } from '../../markedText/MarkedText';
import { RowCard } from '../../primitives/Card';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../theme/theme';
import { getChapterColorName, spacing } from '../../theme/tokens';

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 140;

/** The caption and the numbered labels are the drawing's text equivalent. */
export function DrawingBlock({
  block,
  language,
  chapterId,
}: BlockProps<'drawing'> & { chapterId: number }): ReactElement {
  const backgroundColor = useTheme().colors[getChapterColorName(chapterId)];
  const xml = `<svg viewBox="0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}">${block.drawing.join('')}</svg>`;
  return (
    <RowCard>
      <View aria-hidden style={[styles.backdrop, { backgroundColor }]}>
        <View style={styles.drawing}>
          <SvgXml xml={xml} width="100%" height="100%" />
          {block.labels.map(({ x, y }, labelIndex) => (
            <View
              key={labelIndex}
              style={[
                styles.marker,
                { left: `${(100 * x) / VIEW_BOX_WIDTH}%`, top: `${(100 * y) / VIEW_BOX_HEIGHT}%` },
              ]}
            >
              <NumberBadge index={labelIndex} />
            </View>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <Text variant="caption" color="textMuted">
          {block.caption[language]}
        </Text>
        {block.labels.map(({ text }, labelIndex) => (
          <View key={labelIndex} style={styles.label}>
            <NumberBadge index={labelIndex} />
            <MarkedText markup={text[language]} />
          </View>
        ))}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: spacing.md },
  drawing: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
  marker: { position: 'absolute', margin: -BADGE_SIZE / 2 },
  legend: { gap: spacing.sm, padding: spacing.lg },
  label: { flexDirection: 'row', gap: spacing.md },
});
