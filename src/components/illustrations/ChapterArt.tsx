import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Amphora } from './Amphora';
import { KojiMold } from './KojiMold';
import { MisoBarrel } from './MisoBarrel';
import { MountainAndCrock } from './MountainAndCrock';
import { WineAndCheese } from './WineAndCheese';
import { YogurtBowl } from './YogurtBowl';
import { useTheme } from '../theme/theme';
import { getChapterColorName } from '../theme/tokens';

const DRAWINGS = [KojiMold, MisoBarrel, MountainAndCrock, WineAndCheese, Amphora, YogurtBowl];

type ChapterArtProps = { chapterId: number; size: number };

/** The chapter's drawing on a tile of the chapter's color. */
export function ChapterArt({ chapterId, size }: ChapterArtProps): ReactElement {
  const backgroundColor = useTheme().colors[getChapterColorName(chapterId)];
  const Drawing = DRAWINGS[chapterId - 1];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Svg width={size * 0.8} height={size * 0.8} viewBox="0 0 96 96">
        {Drawing && <Drawing />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
