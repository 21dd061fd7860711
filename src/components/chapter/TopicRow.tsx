import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateRatio } from '../../utils/math';
import type { QuestionCounts } from '../../utils/study/reviewState';
import { ListRow } from '../primitives/ListRow';
import { ProgressBar } from '../primitives/ProgressBar';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type TopicRowProps = { title: string; counts: QuestionCounts; onPress: () => void };

export function TopicRow({ title, counts, onPress }: TopicRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const ratio = calculateRatio(counts.seenCount, counts.totalCount);
  const progress = (
    <View style={styles.progress}>
      <Text variant="caption" color="textMuted">{`${counts.seenCount}/${counts.totalCount}`}</Text>
      <View style={styles.bar}>
        <ProgressBar ratio={ratio} color={ratio === 1 ? 'success' : 'primary'} />
      </View>
    </View>
  );
  return (
    <ListRow
      aria-label={t('chapter.progressLabel', { title, ...counts })}
      trailing={!isLargeText && progress}
      onPress={onPress}
    >
      <Text variant="bodyMedium">{title}</Text>
      {isLargeText && progress}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flexDirection: 'row', width: 48 },
});
