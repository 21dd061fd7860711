import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Amphora } from './Amphora';
import { ArtTile, DRAWING_SCALE } from './ArtTile';
import { KojiMold } from './KojiMold';
import { MisoBarrel } from './MisoBarrel';
import { MountainAndCrock } from './MountainAndCrock';
import { WineAndCheese } from './WineAndCheese';
import { YogurtBowl } from './YogurtBowl';

const DRAWINGS = [KojiMold, MisoBarrel, MountainAndCrock, WineAndCheese, Amphora, YogurtBowl];

type ChapterArtProps = { chapterId: number; size: number };

/** The chapter's drawing on a tile of the chapter's color. */
export function ChapterArt({ chapterId, size }: ChapterArtProps): ReactElement {
  const Drawing = DRAWINGS[chapterId - 1];
  return (
    <ArtTile chapterId={chapterId} size={size}>
      <Svg width={size * DRAWING_SCALE} height={size * DRAWING_SCALE} viewBox="0 0 96 96">
        {Drawing && <Drawing />}
      </Svg>
    </ArtTile>
  );
}
