import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasteryBar } from './MasteryBar';
import type { MasteryCounts } from '../../utils/study/mastery';
import { SplitLine } from '../primitives/SplitLine';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** For a list row. The counts sit under the bar, so that every row's bar has the same length. */
export function MasteryLine({ counts }: { counts: MasteryCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <MasteryBar counts={counts} height={6} />
      <SplitLine>
        <Text variant="caption" color="textMuted">
          {t(counts.weakCount > 0 ? 'mastery.summaryWithWeak' : 'mastery.summary', counts)}
        </Text>
        {counts.dueCount > 0 && (
          <Text variant="captionStrong" color="primary">
            {t('mastery.due', counts)}
          </Text>
        )}
      </SplitLine>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingTop: 2 } });
