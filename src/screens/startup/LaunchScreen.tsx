import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Jar } from '../../components/illustrations/Jar';
import { lightColors } from '../../components/theme/tokens';

/** Matches the native splash screen, which has gone by the time a start-up is retried. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Jar width={128} fillRatio={0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.hero,
  },
});
