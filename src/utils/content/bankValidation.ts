import * as v from 'valibot';

import {
  CHOICE_INDEXES,
  createBank,
  indexById,
  PAPER_IDS,
  type Bank,
  type Chapter,
  type PaperId,
  type Question,
  type Topic,
} from './bank';
import { blockSchema, drawingSchema } from './block';
import type { Lesson } from './lesson';
import { termSchema, type Term } from './term';
import { localizedTextSchema, textSchema } from './textSchemas';

/** The entries of the content files, before validation. */
export type Content = {
  chapters: (Omit<Chapter, 'topics'> & { topics: Omit<Topic, 'chapterId'>[] })[];
  questions: unknown[];
  paperQuestions: unknown[];
  lessons: unknown[];
  glossary: unknown[];
};

export type ContentError = { id: string; cause: string };

type ErrorListener = (error: ContentError) => void;

const sectionSchema = v.object({
  id: textSchema,
  title: localizedTextSchema,
  sourceUrls: v.array(textSchema),
  blocks: v.array(blockSchema),
});

const questionTextSchema = v.object({
  stem: textSchema,
  choices: v.pipe(
    v.array(textSchema),
    v.length(CHOICE_INDEXES.length),
    v.check(
      (choices) => new Set(choices.map((choice) => choice.trim())).size === choices.length,
      'must be distinct',
    ),
  ),
  explanation: textSchema,
  choiceNotes: v.pipe(v.array(v.nullable(textSchema)), v.length(CHOICE_INDEXES.length)),
});

const entryWithIdSchema = v.object({ id: v.string() });

/** Excludes each invalid entry, and reports it to `onError`. */
export function parseBank(content: Content, onError: ErrorListener): Bank {
  const chapters = content.chapters.map((chapter) => ({
    ...chapter,
    topics: chapter.topics.map((topic) => ({ ...topic, chapterId: chapter.id })),
  }));
  const topicsById = indexById(chapters.flatMap((chapter) => chapter.topics));
  const terms = parseEntries(content.glossary, termSchema, onError);
  const termsById = indexById(terms);
  const practiceSchema = createQuestionSchema(topicsById, termsById, v.optional(v.never()));
  const paperSchema = createQuestionSchema(topicsById, termsById, v.picklist(PAPER_IDS));
  const questions = parseEntries(content.questions, practiceSchema, onError);
  const practiceIds = questions.map((question) => question.id);
  const paperQuestions = parseEntries(content.paperQuestions, paperSchema, onError, practiceIds);
  const lessons = parseEntries(content.lessons, createLessonSchema(topicsById), onError);
  return createBank({ chapters, questions, paperQuestions, lessons, terms });
}

function createLessonSchema(
  topicsById: ReadonlyMap<string, Topic>,
): v.GenericSchema<unknown, Lesson> {
  return v.object({
    id: textSchema,
    topic: createReferenceSchema(topicsById),
    title: localizedTextSchema,
    drawing: drawingSchema,
    introduction: localizedTextSchema,
    sections: v.array(sectionSchema),
  });
}

function createQuestionSchema(
  topicsById: ReadonlyMap<string, Topic>,
  termsById: ReadonlyMap<string, Term>,
  paperIdSchema: v.GenericSchema<unknown, PaperId | undefined>,
): v.GenericSchema<unknown, Question> {
  return v.pipe(
    v.object({
      id: textSchema,
      paperId: paperIdSchema,
      chapter: v.number(),
      topic: createReferenceSchema(topicsById),
      sectionId: textSchema,
      correctIndex: v.picklist(CHOICE_INDEXES),
      termIds: v.array(createReferenceSchema(termsById)),
      sourceUrls: v.array(textSchema),
      en: questionTextSchema,
      ja: questionTextSchema,
    }),
    v.forward(
      v.check(({ chapter, topic }) => chapter === topic.chapterId, 'must be the chapter of topic'),
      ['chapter'],
    ),
    v.transform(({ termIds: terms, ...question }) => ({ ...question, terms })),
  );
}

/** Replaces an id with the entry that it names. */
function createReferenceSchema<Entry>(
  entriesById: ReadonlyMap<string, Entry>,
): v.GenericSchema<string, Entry> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const entry = entriesById.get(dataset.value);
      if (!entry) addIssue({ message: `unknown id "${dataset.value}"` });
      return entry ?? NEVER;
    }),
  );
}

/** Returns the valid entries, in their original order. */
function parseEntries<Entry extends { id: string }>(
  entries: unknown[],
  schema: v.GenericSchema<unknown, Entry>,
  onError: ErrorListener,
  reservedIds: readonly string[] = [],
): Entry[] {
  const usedIds = new Set(reservedIds);
  const validEntries: Entry[] = [];
  entries.forEach((entry, entryIndex) => {
    const result = v.safeParse(schema, entry);
    if (!result.success) {
      const [issue] = result.issues;
      const id = v.is(entryWithIdSchema, entry) ? entry.id : `at index ${entryIndex}`;
      onError({ id, cause: `${v.getDotPath(issue) ?? 'entry'}: ${issue.message}` });
    } else if (usedIds.has(result.output.id)) {
      onError({ id: result.output.id, cause: 'id: must be unique' });
    } else {
      usedIds.add(result.output.id);
      validEntries.push(result.output);
    }
  });
  return validEntries;
}
