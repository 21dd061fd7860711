import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChapterArt } from '../../components/illustrations/ChapterArt';
import { spacing } from '../../components/theme/tokens';

/** The tile sizes are for a screen of this width, and shrink on a narrower one. */
const DESIGN_WIDTH = 390;

const TILES = [
  { chapterId: 5, size: 52 },
  { chapterId: 3, size: 64 },
  { chapterId: 2, size: 88 },
  { chapterId: 4, size: 64 },
  { chapterId: 6, size: 52 },
];

export function LockedChapters(): ReactElement {
  const tileScale = Math.min(1, useWindowDimensions().width / DESIGN_WIDTH);
  return (
    <View style={styles.tiles}>
      {TILES.map(({ chapterId, size }) => (
        <ChapterArt key={chapterId} chapterId={chapterId} size={size * tileScale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    marginVertical: spacing.sm,
  },
});
