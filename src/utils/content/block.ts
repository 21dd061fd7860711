import * as v from 'valibot';

import { localizedTextSchema, textSchema } from './textSchemas';
import type { LocalizedText } from '../language';

export type Block = v.InferOutput<typeof blockSchema>;

export type BlockOfType<Type extends Block['type']> = Extract<Block, { type: Type }>;

/** SVG elements, without the enclosing `svg` element. */
export const drawingSchema = v.array(textSchema);

const textListSchema = v.array(localizedTextSchema);

const barSchema = v.object({
  label: localizedTextSchema,
  value: v.number(),
  color: v.optional(textSchema),
});

const stepSchema = v.object({
  title: localizedTextSchema,
  text: localizedTextSchema,
  tag: v.optional(localizedTextSchema),
});

const eventSchema = v.object({
  label: localizedTextSchema,
  date: v.optional(localizedTextSchema),
  text: localizedTextSchema,
});

/** A row of a region diagram has 12 columns. */
const tileSchema = v.object({
  name: localizedTextSchema,
  columnIndex: v.number(),
  columnSpan: v.number(),
  items: textListSchema,
});

/** `x` and `y` are in the drawing's 240 × 140 view box. */
const labelSchema = v.object({ x: v.number(), y: v.number(), text: localizedTextSchema });

const comparedItemSchema = v.object({ name: localizedTextSchema, text: localizedTextSchema });

export const blockSchema = v.variant('type', [
  v.object({ type: v.literal('paragraph'), text: localizedTextSchema }),
  v.object({ type: v.literal('table'), columns: textListSchema, rows: v.array(textListSchema) }),
  v.object({ type: v.literal('comparison'), items: v.array(comparedItemSchema) }),
  v.object({ type: v.literal('keyPoints'), points: textListSchema }),
  v.object({ type: v.literal('steps'), steps: v.array(stepSchema) }),
  v.object({ type: v.literal('timeline'), events: v.array(eventSchema) }),
  v.object({ type: v.literal('barChart'), caption: localizedTextSchema, bars: v.array(barSchema) }),
  v.object({ type: v.literal('regionDiagram'), rows: v.array(v.array(tileSchema)) }),
  v.object({
    type: v.literal('drawing'),
    caption: localizedTextSchema,
    drawing: drawingSchema,
    labels: v.array(labelSchema),
  }),
]);

/** Returns every text of `block`, in reading order. */
export function listBlockTexts(block: Block): LocalizedText[] {
  switch (block.type) {
    case 'paragraph':
      return [block.text];
    case 'table':
      return [...block.columns, ...block.rows.flat()];
    case 'comparison':
      return block.items.flatMap(({ name, text }) => [name, text]);
    case 'keyPoints':
      return block.points;
    case 'steps':
      return block.steps.flatMap(({ title, tag, text }) =>
        tag ? [title, tag, text] : [title, text],
      );
    case 'timeline':
      return block.events.flatMap(({ label, date, text }) =>
        date ? [label, date, text] : [label, text],
      );
    case 'barChart':
      return [block.caption, ...block.bars.map(({ label }) => label)];
    case 'regionDiagram':
      return block.rows.flat().flatMap(({ name, items }) => [name, ...items]);
    case 'drawing':
      return [block.caption, ...block.labels.map(({ text }) => text)];
  }
}
