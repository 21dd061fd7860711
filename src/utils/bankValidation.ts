import * as v from 'valibot';

import { CHOICE_INDEXES, createBank, type Bank, type Chapter, type Question } from './bank';
import type { Language } from './language';

type ChapterEntry = { id: number; title: string; topics: string[]; free: boolean };

/** The bundled JSON files. */
export type BankContent = {
  chapters: ChapterEntry[];
  questions: unknown[];
  japaneseChapters: Omit<ChapterEntry, 'free'>[];
  japaneseQuestions: unknown[];
};

export type ContentError = { questionId: string; language: Language; cause: string };

type ErrorListener = (error: ContentError) => void;

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const questionTextSchema = v.object({
  id: textSchema,
  stem: textSchema,
  choices: v.pipe(
    v.array(textSchema),
    v.length(CHOICE_INDEXES.length),
    v.check((choices) => new Set(choices).size === choices.length, 'must be distinct'),
  ),
  explanation: textSchema,
  choiceNotes: v.pipe(v.array(v.nullable(textSchema)), v.length(CHOICE_INDEXES.length)),
});

const questionSchema = v.object({
  ...questionTextSchema.entries,
  chapter: v.number(),
  topic: textSchema,
  correctIndex: v.picklist(CHOICE_INDEXES),
  terms: v.array(v.object({ text: textSchema, kana: textSchema, romaji: textSchema })),
});

const entryWithIdSchema = v.object({ id: v.string() });

/** An invalid question is excluded. One whose translation is invalid keeps its English text. */
export function parseBanks(content: BankContent, onError: ErrorListener): Record<Language, Bank> {
  const englishBank = parseEnglishBank(content, onError);
  return { en: englishBank, ja: parseJapaneseBank(content, englishBank, onError) };
}

function parseEnglishBank(content: BankContent, onError: ErrorListener): Bank {
  const chapters = content.chapters.map((entry) => createChapter(entry, entry));
  const questions: Question[] = [];
  for (const entry of parseEntries(content.questions, questionSchema, 'en', onError).values()) {
    const topicTitle = findTopicTitle(chapters, entry);
    if (topicTitle) {
      questions.push({ ...entry, topicTitle });
    } else {
      const cause = `topic: chapter ${entry.chapter} has no topic "${entry.topic}"`;
      onError({ questionId: entry.id, language: 'en', cause });
    }
  }
  return createBank(chapters, questions);
}

function parseJapaneseBank(content: BankContent, englishBank: Bank, onError: ErrorListener): Bank {
  const chapters = content.chapters.map((entry) =>
    createChapter(entry, content.japaneseChapters.find(({ id }) => id === entry.id) ?? entry),
  );
  const translations = parseEntries(content.japaneseQuestions, questionTextSchema, 'ja', onError);
  const questions = englishBank.questions.map((question) => ({
    ...question,
    ...translations.get(question.id),
    topicTitle: findTopicTitle(chapters, question) ?? question.topicTitle,
  }));
  return createBank(chapters, questions);
}

/** Returns the valid entries by id, in their original order. */
function parseEntries<Entry extends { id: string }>(
  entries: unknown[],
  schema: v.GenericSchema<unknown, Entry>,
  language: Language,
  onError: ErrorListener,
): Map<string, Entry> {
  const entriesById = new Map<string, Entry>();
  entries.forEach((entry, entryIndex) => {
    const result = v.safeParse(schema, entry);
    if (!result.success) {
      const [issue] = result.issues;
      const questionId = v.is(entryWithIdSchema, entry) ? entry.id : `at index ${entryIndex}`;
      onError({
        questionId,
        language,
        cause: `${v.getDotPath(issue) ?? 'entry'}: ${issue.message}`,
      });
    } else if (entriesById.has(result.output.id)) {
      onError({ questionId: result.output.id, language, cause: 'id: must be unique' });
    } else {
      entriesById.set(result.output.id, result.output);
    }
  });
  return entriesById;
}

function createChapter(
  entry: ChapterEntry,
  titles: Pick<ChapterEntry, 'title' | 'topics'>,
): Chapter {
  const topics = entry.topics.map((topicId, topicIndex) => ({
    id: topicId,
    chapterId: entry.id,
    title: titles.topics[topicIndex] ?? topicId,
  }));
  return { id: entry.id, title: titles.title, topics, free: entry.free };
}

function findTopicTitle(
  chapters: Chapter[],
  question: Pick<Question, 'chapter' | 'topic'>,
): string | undefined {
  const chapter = chapters.find(({ id }) => id === question.chapter);
  return chapter?.topics.find(({ id }) => id === question.topic)?.title;
}
