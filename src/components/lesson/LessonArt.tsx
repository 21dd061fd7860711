import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import type { Lesson } from '../../utils/content/lesson';
import { ArtTile, DRAWING_SCALE } from '../illustrations/ArtTile';

type LessonArtProps = { lesson: Lesson; size: number };

/** The lesson's drawing on a tile of its chapter's color. */
export function LessonArt({ lesson, size }: LessonArtProps): ReactElement {
  return (
    <ArtTile chapterId={lesson.topic.chapterId} size={size}>
      <LessonDrawing lesson={lesson} size={size * DRAWING_SCALE} />
    </ArtTile>
  );
}

export function LessonDrawing({ lesson, size }: LessonArtProps): ReactElement {
  const xml = `<svg viewBox="0 0 96 96">${lesson.drawing.join('')}</svg>`;
  return <SvgXml xml={xml} width={size} height={size} />;
}
