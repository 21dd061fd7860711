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

export function ChapterDrawing({ chapterId, size }: ChapterArtProps): ReactElement {
  const Drawing = DRAWINGS[chapterId - 1];
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      {Drawing && <Drawing />}
    </Svg>
  );
}

/** The chapter's drawing on a tile of the chapter's color. */
export function ChapterArt({ chapterId, size }: ChapterArtProps): ReactElement {
  return (
    <ArtTile chapterId={chapterId} size={size}>
      <ChapterDrawing chapterId={chapterId} size={size * DRAWING_SCALE} />
    </ArtTile>
  );
}
