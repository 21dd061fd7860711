import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chapter } from '../../utils/content/bank';
import type { MasteryCounts } from '../../utils/study/mastery';
import { ChapterArt } from '../illustrations/ChapterArt';
import { MasteryBar } from '../mastery/MasteryBar';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type ChapterMasteryRowProps = {
  chapter: Chapter;
  counts: MasteryCounts;
  isLocked: boolean;
  onPress: () => void;
};

export function ChapterMasteryRow({
  chapter,
  counts,
  isLocked,
  onPress,
}: ChapterMasteryRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { isLargeText } = useTheme();
  const title = chapter.title[language];
  return (
    <Touchable
      aria-label={t(isLocked ? 'chapter.lockedLabel' : 'chapter.progressLabel', {
        title,
        ...counts,
      })}
      onPress={onPress}
      style={[styles.line, styles.target]}
    >
      {!isLargeText && <ChapterArt chapterId={chapter.id} size={38} />}
      <View style={styles.body}>
        <View style={!isLargeText && styles.line}>
          <Text variant="bodyMedium" color={isLocked ? 'textMuted' : 'text'} style={styles.title}>
            {title}
          </Text>
          {isLocked ? (
            <Icon name="lock-closed" color="textMuted" size={15} />
          ) : (
            <Text
              variant="caption"
              color="textMuted"
            >{`${counts.knownCount}/${counts.totalCount}`}</Text>
          )}
        </View>
        <MasteryBar counts={counts} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  target: { minHeight: MIN_TARGET_SIZE },
  body: { flex: 1, gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
