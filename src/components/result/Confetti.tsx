import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { useTheme } from '../theme/theme';

const COLORS = ['#F0B04A', '#DB5A45', '#7FA04C', '#5670A6', '#6DB3A6'];
const PIECE_COUNT = 60;

/** Plays once and unmounts. The library ignores reduced motion, so that is handled here. */
export function Confetti(): ReactElement | null {
  const { isReducedMotion } = useTheme();
  const { width } = useWindowDimensions();
  const [isFinished, setIsFinished] = useState(false);
  if (isReducedMotion || isFinished) return null;
  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        fadeOut
        count={PIECE_COUNT}
        colors={COLORS}
        origin={{ x: width / 2, y: -20 }}
        onAnimationEnd={() => setIsFinished(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
