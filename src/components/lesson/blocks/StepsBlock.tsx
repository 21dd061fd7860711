import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockProps } from './blockProps';
import { BADGE_SIZE, NumberBadge } from './NumberBadge';
import { useFigureMetrics } from './useFigureMetrics';
import { insertLineBreaks } from '../../../utils/content/lineBreaks';
import { MarkedText } from '../../markedText/MarkedText';
import { Card } from '../../primitives/Card';
import { SplitLine } from '../../primitives/SplitLine';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

export function StepsBlock({ block, language }: BlockProps<'steps'>): ReactElement {
  const styles = useStyles();
  const { figureWidth, fontSize } = useFigureMetrics();
  const textWidth = figureWidth - 2 * (spacing.lg + 1) - BADGE_SIZE - spacing.md;
  return (
    <Card>
      <View role="list">
        {block.steps.map(({ title, text, tag }, stepIndex) => {
          const isLast = stepIndex === block.steps.length - 1;
          return (
            <View key={stepIndex} role="listitem" style={styles.step}>
              <View style={styles.marker}>
                <NumberBadge index={stepIndex} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.body, !isLast && styles.spacedBody]}>
                <SplitLine>
                  <MarkedText markup={title[language]} variant="bodyStrong" />
                  {tag && (
                    <View style={styles.tag}>
                      <MarkedText markup={tag[language]} variant="captionStrong" />
                    </View>
                  )}
                </SplitLine>
                <MarkedText
                  markup={insertLineBreaks(text[language], textWidth / fontSize)}
                  variant="caption"
                  color="textMuted"
                />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, gap: 3 },
  spacedBody: { paddingBottom: spacing.md },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.control,
    backgroundColor: colors.chapter1,
  },
}));
