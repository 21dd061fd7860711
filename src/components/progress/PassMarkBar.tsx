import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PASS_PERCENT } from '../../utils/exam/mockExam';
import { ProgressBar } from '../primitives/ProgressBar';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** A score against the pass mark, for the hero background. */
export function PassMarkBar({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.bar}>
        <ProgressBar ratio={percent / 100} color="accent" trackColor="heroControl" height={10} />
        <View style={styles.marker} />
      </View>
      <Text variant="caption" color="onHeroMuted" isCentered style={styles.label}>
        {t('progress.passLine', { passPercent: PASS_PERCENT })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', paddingVertical: spacing.xs },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${PASS_PERCENT}%`,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.onHero,
  },
  // Centered under the marker.
  label: { alignSelf: 'flex-end', width: `${2 * (100 - PASS_PERCENT)}%`, marginTop: 2 },
}));
