import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockProps } from './blockProps';
import { useFigureMetrics } from './useFigureMetrics';
import { estimateMinWidth } from '../../../utils/content/figureLayout';
import type { Lesson } from '../../../utils/content/lesson';
import type { Language } from '../../../utils/language';
import { MarkedText } from '../../markedText/MarkedText';
import { Text } from '../../primitives/Text';
import { createStylesHook, useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { LessonDrawing } from '../LessonArt';

const COLUMN_COUNT = 12;
const MIN_DRAWING_COLUMN_SPAN = 4;
const DIAGRAM_PADDING = spacing.sm;
const TILE_MARGIN = 3;
const TILE_PADDING = 10;

type Tile = BlockProps<'regionDiagram'>['block']['rows'][number][number];

/** The drawing of `lesson` fills the first wide gap at the start of a row. */
export function RegionDiagramBlock({
  block: { rows },
  language,
  lesson,
}: BlockProps<'regionDiagram'> & { lesson: Lesson }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { figureWidth, fontSize } = useFigureMetrics();
  const columnWidth = (figureWidth - 2 * DIAGRAM_PADDING) / COLUMN_COUNT;

  function canFitTile({ name, items, columnSpan }: Tile): boolean {
    const textWidth = columnSpan * columnWidth - 2 * (TILE_MARGIN + TILE_PADDING);
    return fontSize * estimateMinWidth([name, ...items].map((text) => text[language])) <= textWidth;
  }

  if (isLargeText || !rows.flat().every(canFitTile)) {
    return (
      <View style={styles.diagram}>
        {rows.flat().map((tile, tileIndex) => (
          <RegionTile key={tileIndex} tile={tile} language={language} />
        ))}
      </View>
    );
  }

  const drawingTile = rows
    .map(([tile]) => tile)
    .find((tile) => tile && tile.columnIndex >= MIN_DRAWING_COLUMN_SPAN);
  return (
    <View style={styles.diagram}>
      {rows.map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map((tile, tileIndex) => (
            <View key={tileIndex} style={styles.row}>
              <View
                aria-hidden
                style={[
                  styles.gap,
                  { width: (tile.columnIndex - getEndIndex(tiles[tileIndex - 1])) * columnWidth },
                ]}
              >
                {tile === drawingTile && <LessonDrawing lesson={lesson} size={68} />}
              </View>
              <View style={{ width: tile.columnSpan * columnWidth }}>
                <RegionTile tile={tile} language={language} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function getEndIndex(tile: Tile | undefined): number {
  return tile ? tile.columnIndex + tile.columnSpan : 0;
}

function RegionTile({ tile, language }: { tile: Tile; language: Language }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant={language === 'ja' ? 'bodyStrong' : 'captionStrong'} color="primary">
        {tile.name[language]}
      </Text>
      <View style={styles.items}>
        {tile.items.map((item, itemIndex) => (
          <MarkedText key={itemIndex} markup={item[language]} variant="caption" />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: {
    padding: DIAGRAM_PADDING,
    borderRadius: radius.hero,
    backgroundColor: colors.chapter6,
  },
  row: { flexDirection: 'row' },
  gap: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    flexGrow: 1,
    gap: 2,
    margin: TILE_MARGIN,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 6 },
}));
