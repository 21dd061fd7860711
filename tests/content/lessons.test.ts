import { parse, type XmlAST } from 'react-native-svg';

import { bundledBank } from './bundledBank';
import {
  areValidSourceUrls,
  hasKeyPhrase,
  hasValidMarks,
  isPlainText,
  isTranslated,
  listDuplicates,
} from './textRules';
import { getChapterLessons } from '../../src/utils/content/bank';
import { listBlockTexts, type Block } from '../../src/utils/content/block';
import { listLessonTexts, type Lesson } from '../../src/utils/content/lesson';
import { listLinkedTermIds } from '../../src/utils/content/markup';

const FIGURE_TYPES: Block['type'][] = [
  'table',
  'barChart',
  'steps',
  'timeline',
  'regionDiagram',
  'drawing',
];
const DRAWING_TAGS = ['g', 'path', 'circle', 'ellipse', 'rect'];
const DIAGRAM_COLUMN_COUNT = 12;
const PREFECTURES = `
  北海道 青森 岩手 宮城 秋田 山形 福島 茨城 栃木 群馬 埼玉 千葉 東京 神奈川
  新潟 富山 石川 福井 山梨 長野 岐阜 静岡 愛知 三重 滋賀 京都 大阪 兵庫 奈良 和歌山
  鳥取 島根 岡山 広島 山口 徳島 香川 愛媛 高知 福岡 佐賀 長崎 熊本 大分 宮崎 鹿児島 沖縄
`
  .trim()
  .split(/\s+/);

const { chapters, lessons, termsById } = bundledBank;

function listBlocks({ sections }: Lesson) {
  return sections.flatMap(({ blocks }) => blocks);
}

function listTitles({ title, sections }: Lesson) {
  return [title, ...sections.map((section) => section.title)];
}

/** The texts of a figure that the app draws without parsing their marks. */
function listFigureLabels(block: Block) {
  switch (block.type) {
    case 'table':
      return block.columns;
    case 'barChart':
    case 'drawing':
      return [block.caption];
    case 'timeline':
      return block.events.flatMap(({ label, date }) => (date ? [label, date] : [label]));
    case 'regionDiagram':
      return block.rows.flat().map(({ name }) => name);
    default:
      return [];
  }
}

function listMarkup(lesson: Lesson) {
  return listLessonTexts(lesson).flatMap(({ en, ja }) => [en, ja]);
}

function hasOnlyShapes({ children }: XmlAST): boolean {
  return children.every(
    (child) =>
      typeof child === 'object' &&
      'tag' in child &&
      DRAWING_TAGS.includes(child.tag) &&
      hasOnlyShapes(child),
  );
}

/** Uses the parser that draws it in the app, which throws on malformed XML. */
function isValidDrawing(elements: string[]) {
  let isValid = false;
  parse(`<svg>${elements.join('')}</svg>`, (root) => {
    isValid = root.children.length > 0 && hasOnlyShapes(root);
    return root;
  });
  return isValid;
}

function isValidFigure(block: Block) {
  switch (block.type) {
    case 'table':
      return block.rows.every((row) => row.length === block.columns.length);
    case 'barChart':
      return block.bars.every(({ value }) => value > 0);
    case 'regionDiagram':
      return block.rows.every((tiles) =>
        tiles.every(
          ({ columnIndex, columnSpan }, tileIndex) =>
            columnIndex + columnSpan <= (tiles[tileIndex + 1]?.columnIndex ?? DIAGRAM_COLUMN_COUNT),
        ),
      );
    case 'drawing':
      return (
        isValidDrawing(block.drawing) &&
        block.labels.every(({ x, y }) => x >= 10 && x <= 230 && y >= 10 && y <= 130)
      );
    default:
      return true;
  }
}

describe('the lessons', () => {
  it('number at least 50', () => {
    expect(lessons.length).toBeGreaterThanOrEqual(50);
  });

  it('teach every topic, in topic order', () => {
    const topicIds = chapters.flatMap(({ topics }) => topics.map(({ id }) => id));

    expect([...new Set(lessons.map(({ topic }) => topic.id))]).toEqual(topicIds);
  });

  it('have unique section ids', () => {
    const sectionIds = lessons.flatMap(({ sections }) => sections.map(({ id }) => id));

    expect(listDuplicates(sectionIds)).toEqual([]);
  });

  it('share no drawing', () => {
    expect(listDuplicates(lessons.map(({ drawing }) => drawing.join('')))).toEqual([]);
  });

  it('give each of the 47 prefectures a diagram tile with a food', () => {
    const tileNames = getChapterLessons(bundledBank, 3)
      .flatMap(listBlocks)
      .flatMap((block) => (block.type === 'regionDiagram' ? block.rows.flat() : []))
      .filter(({ items }) => items.length > 0)
      .map(({ name }) => name.ja);

    expect(new Set(PREFECTURES).size).toBe(47);
    expect(PREFECTURES.filter((prefecture) => !tileNames.includes(prefecture))).toEqual([]);
  });
});

describe('each lesson', () => {
  it.each<[string, (lesson: Lesson) => boolean]>([
    ['has a valid drawing', ({ drawing }) => isValidDrawing(drawing)],
    [
      'has at least two figures',
      (lesson) => listBlocks(lesson).filter(({ type }) => FIGURE_TYPES.includes(type)).length >= 2,
    ],
    ['has only figures that can be laid out', (lesson) => listBlocks(lesson).every(isValidFigure)],
    [
      'ends with three to five key points, each with a key phrase',
      (lesson) => {
        const lastBlock = listBlocks(lesson).at(-1);
        const points = lastBlock?.type === 'keyPoints' ? lastBlock.points : [];
        return (
          points.length >= 3 && points.length <= 5 && points.every(({ ja }) => hasKeyPhrase(ja))
        );
      },
    ],
    [
      'has sources for every section',
      ({ sections }) => sections.every(({ sourceUrls }) => areValidSourceUrls(sourceUrls)),
    ],
    [
      'has its titles and prose in both languages',
      (lesson) => {
        const proseTexts = listBlocks(lesson)
          .filter(({ type }) => type === 'paragraph' || type === 'keyPoints')
          .flatMap(listBlockTexts);
        return [...listTitles(lesson), lesson.introduction, ...proseTexts].every(isTranslated);
      },
    ],
    ['has balanced marks', (lesson) => listMarkup(lesson).every(hasValidMarks)],
    [
      'has no marks in its titles and figure labels',
      (lesson) =>
        [...listTitles(lesson), ...listBlocks(lesson).flatMap(listFigureLabels)].every(
          ({ en, ja }) => isPlainText(en) && isPlainText(ja),
        ),
    ],
    [
      'marks key phrases in the same texts of both languages',
      (lesson) =>
        listLessonTexts(lesson).every(({ en, ja }) => hasKeyPhrase(en) === hasKeyPhrase(ja)),
    ],
    [
      'links only to glossary entries',
      (lesson) =>
        listMarkup(lesson)
          .flatMap(listLinkedTermIds)
          .every((id) => termsById.has(id)),
    ],
  ])('%s', (_name, isValid) => {
    expect(lessons.filter((lesson) => !isValid(lesson)).map(({ id }) => id)).toEqual([]);
  });
});
