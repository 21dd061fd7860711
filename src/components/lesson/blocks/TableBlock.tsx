import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockProps } from './blockProps';
import { useFigureMetrics } from './useFigureMetrics';
import { calculateColumnWidths } from '../../../utils/content/figureLayout';
import { insertLineBreaks } from '../../../utils/content/lineBreaks';
import { MarkedText } from '../../markedText/MarkedText';
import { RowCard } from '../../primitives/Card';
import { Text } from '../../primitives/Text';
import { createStylesHook, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

const ROW_PADDING = spacing.md;
const COLUMN_GAP = 10;

type TableProps = { titles: string[]; rows: string[][] };

export function TableBlock({ block, language }: BlockProps<'table'>): ReactElement {
  const { figureWidth, fontSize } = useFigureMetrics();
  const { isLargeText } = useTheme();
  const titles = block.columns.map((title) => title[language]);
  const rows = block.rows.map((row) => row.map((cell) => cell[language]));
  const columns = titles.map((title, index) => [title, ...rows.flatMap((row) => row[index] ?? [])]);
  const textWidth = figureWidth - 2 * (ROW_PADDING + 1) - COLUMN_GAP * (columns.length - 1);
  const columnWidths = !isLargeText && calculateColumnWidths(columns, textWidth / fontSize);
  return columnWidths ? (
    <TableGrid titles={titles} rows={rows} columnWidths={columnWidths} />
  ) : (
    <TableList titles={titles} rows={rows} />
  );
}

function TableGrid({
  titles,
  rows,
  columnWidths,
}: TableProps & { columnWidths: number[] }): ReactElement {
  const styles = useStyles();
  const wrapCell = (markup: string, columnIndex: number): string =>
    insertLineBreaks(markup, columnWidths[columnIndex] ?? Infinity);
  return (
    <View role="table">
      <RowCard>
        <View role="row" style={[styles.row, styles.header]}>
          {titles.map((title, columnIndex) => (
            <View key={columnIndex} role="columnheader" style={{ flex: columnWidths[columnIndex] }}>
              <Text variant="caption" color="textMuted">
                {wrapCell(title, columnIndex)}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {row.map((cell, columnIndex) => (
              <View key={columnIndex} role="cell" style={{ flex: columnWidths[columnIndex] }}>
                <MarkedText
                  markup={wrapCell(cell, columnIndex)}
                  variant={columnIndex === 0 ? 'captionStrong' : 'caption'}
                  color={columnIndex === 0 ? 'primary' : 'text'}
                />
              </View>
            ))}
          </View>
        ))}
      </RowCard>
    </View>
  );
}

/** With one value a row, the header names it, so that its title is not repeated in each row. */
function TableList({ titles, rows }: TableProps): ReactElement {
  const styles = useStyles();
  const [nameTitle, ...valueTitles] = titles;
  const hasValueTitles = valueTitles.length > 1;
  return (
    <RowCard>
      <View style={[styles.item, styles.header]}>
        <Text variant="captionStrong" color="primary">
          {nameTitle}
        </Text>
        {!hasValueTitles && (
          <Text variant="caption" color="textMuted">
            {valueTitles[0]}
          </Text>
        )}
      </View>
      {rows.map(([name = '', ...values], rowIndex) => (
        <View key={rowIndex} style={styles.item}>
          <MarkedText markup={name} variant="bodyStrong" color="primary" />
          {values.map((value, valueIndex) => (
            <View key={valueIndex} style={styles.labeledValue}>
              {hasValueTitles && (
                <Text variant="caption" color="textMuted">
                  {valueTitles[valueIndex]}
                </Text>
              )}
              <MarkedText markup={value} variant="caption" />
            </View>
          ))}
        </View>
      ))}
    </RowCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  header: { paddingVertical: spacing.sm, backgroundColor: colors.surfaceMuted },
  item: { gap: spacing.xs, padding: ROW_PADDING },
  labeledValue: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
