import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { getChapterColorName } from '../theme/tokens';

/** The size of a drawing relative to its tile. */
export const DRAWING_SCALE = 0.8;

type ArtTileProps = { chapterId: number; size: number; children: ReactNode };

export function ArtTile({ chapterId, size, children }: ArtTileProps): ReactElement {
  const backgroundColor = useTheme().colors[getChapterColorName(chapterId)];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
