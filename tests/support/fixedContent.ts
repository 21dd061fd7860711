import {
  CHOICE_INDEXES,
  PAPER_IDS,
  type PaperId,
  type QuestionText,
} from '../../src/utils/content/bank';
import type { Content } from '../../src/utils/content/bankValidation';
import type { Language } from '../../src/utils/language';

// Tests run on this content, so that an edit of the bundled content cannot fail them.

const CHAPTER_TITLES = [
  { en: 'Fermentation basics', ja: '発酵の基礎' },
  { en: 'Fermented food guide', ja: '発酵食品ガイド' },
  { en: 'Regional Japan', ja: '郷土の発酵食品' },
  { en: 'Around the world', ja: '世界の発酵食品' },
  { en: 'History', ja: '発酵の歴史' },
  { en: 'Nutrition and health', ja: '栄養と健康' },
];
const TOPIC_LETTERS = ['A', 'B', 'C', 'D', 'E'];
const TOPIC_SIZE = 10;
const PAPER_SIZES_BY_CHAPTER = [17, 17, 17, 17, 16, 16];

const GLOSSARY = [
  {
    id: 'hakko',
    text: '発酵',
    kana: 'はっこう',
    romaji: 'hakkō',
    englishName: 'fermentation',
    aliases: ['醗酵'],
    definition: { en: 'A useful change by microbes.', ja: '微生物による有益な変化。' },
    sectionId: 'section-1-1-1',
  },
  {
    id: 'koji',
    text: '麹',
    kana: 'こうじ',
    romaji: 'kōji',
    englishName: 'koji',
    aliases: ['糀'],
    definition: { en: 'Grain grown with mold.', ja: '穀物にカビを生やしたもの。' },
    sectionId: 'section-1-2-1',
  },
  {
    id: 'miso',
    text: '味噌',
    kana: 'みそ',
    romaji: 'miso',
    englishName: 'miso',
    aliases: [],
    definition: { en: 'A soybean paste.', ja: '大豆の調味料。' },
    sectionId: 'section-2-1-1',
    origin: { en: 'Japan', ja: '日本' },
    ingredients: { en: 'Soybeans, salt', ja: '大豆、塩' },
    microbes: { en: 'Mold, yeast', ja: 'カビ、酵母' },
  },
];

/** `listIdRange(2, 1, 3)` returns c2-001, c2-002 and c2-003. */
export function listIdRange(chapterId: number, firstNumber: number, lastNumber: number) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, offset) => `c${chapterId}-${String(firstNumber + offset).padStart(3, '0')}`,
  );
}

/** The 100 ids of a paper, by chapter: p2-c1-01 to p2-c1-17, p2-c2-01, and so on to p2-c6-16. */
export function listPaperQuestionIds(paperId: PaperId) {
  return PAPER_SIZES_BY_CHAPTER.flatMap((length, chapterIndex) =>
    Array.from(
      { length },
      (_, index) => `p${paperId}-c${chapterIndex + 1}-${String(index + 1).padStart(2, '0')}`,
    ),
  );
}

type EntryOverrides = Record<string, unknown> & Partial<Record<Language, Partial<QuestionText>>>;

/** A question in the shape of the content files. `id` gives its chapter, topic and answer key. */
export function createQuestionEntry(id: string, overrides: EntryOverrides = {}) {
  const [, chapter = 0, questionNumber = 0] = /c(\d)-(\d+)$/.exec(id)!.map(Number);
  const topicKey = `${chapter}-${Math.ceil(questionNumber / TOPIC_SIZE)}`;
  const correctIndex = (questionNumber + 1) % 4;
  const listChoices = (label: string) => CHOICE_INDEXES.map((index) => `${label} ${id}/${index}`);
  const listNotes = (label: string) =>
    listChoices(label).map((note, index) => (index === correctIndex ? null : note));
  return {
    id,
    chapter,
    topic: `topic-${topicKey}`,
    sectionId: `section-${topicKey}-2`,
    correctIndex,
    termIds: ['hakko'],
    sourceUrls: [`https://example.org/${id}`],
    ...overrides,
    en: {
      stem: `Stem ${id}`,
      choices: listChoices('Choice'),
      explanation: `Explanation ${id}`,
      choiceNotes: listNotes('Note'),
      ...overrides.en,
    },
    ja: {
      stem: `問題文 ${id}`,
      choices: listChoices('選択肢'),
      explanation: `解説 ${id}`,
      choiceNotes: listNotes('注'),
      ...overrides.ja,
    },
  };
}

/** The lesson of topic-2-3 is lesson-2-3. The topic's questions point to section-2-3-2. */
function createLessonEntry(topicId: string) {
  const topicKey = topicId.replace('topic-', '');
  const createText = (en: string, ja: string) => ({
    en: `${en} ${topicKey}`,
    ja: `${ja} ${topicKey}`,
  });
  const sourceUrls = [`https://example.org/lesson-${topicKey}`];
  return {
    id: `lesson-${topicKey}`,
    topic: topicId,
    title: createText('Lesson', 'レッスン'),
    drawing: ["<circle cx='48' cy='48' r='40' fill='#F0B04A'/>"],
    introduction: createText('Introduction', '導入'),
    sections: [
      {
        id: `section-${topicKey}-1`,
        title: createText('First section', '第1節'),
        sourceUrls,
        blocks: [{ type: 'paragraph', text: createText('Paragraph', '段落') }],
      },
      {
        id: `section-${topicKey}-2`,
        title: createText('Second section', '第2節'),
        sourceUrls,
        blocks: [{ type: 'keyPoints', points: [createText('**Key** point', '**重要**な点')] }],
      },
    ],
  };
}

/**
 * Six chapters of five topics, each with ten questions and one lesson. Topic 3 of chapter 2 is
 * "Topic 2C". Three papers have 100 questions each. `overridesById` is keyed by question or
 * lesson id.
 */
export function createFixedContent(overridesById: Record<string, EntryOverrides> = {}): Content {
  const chapters = CHAPTER_TITLES.map((title, chapterIndex) => {
    const id = chapterIndex + 1;
    const topics = TOPIC_LETTERS.map((letter, topicIndex) => ({
      id: `topic-${id}-${topicIndex + 1}`,
      title: { en: `Topic ${id}${letter}`, ja: `トピック${id}${letter}` },
    }));
    return { id, title, free: id === 1, topics };
  });
  return {
    chapters,
    questions: chapters
      .flatMap(({ id }) => listIdRange(id, 1, TOPIC_LETTERS.length * TOPIC_SIZE))
      .map((id) => createQuestionEntry(id, overridesById[id])),
    paperQuestions: PAPER_IDS.flatMap((paperId) =>
      listPaperQuestionIds(paperId).map((id) =>
        createQuestionEntry(id, { paperId, ...overridesById[id] }),
      ),
    ),
    lessons: chapters
      .flatMap(({ topics }) => topics.map(({ id }) => createLessonEntry(id)))
      .map((lesson) => ({ ...lesson, ...overridesById[lesson.id] })),
    glossary: GLOSSARY,
  };
}
