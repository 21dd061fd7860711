import { listTermNames } from './termSpellings';
import { getChoiceText, type Question, type Topic } from '../content/bank';
import { listBlockTexts } from '../content/block';
import type { Lesson, Section } from '../content/lesson';
import { stripMarkup } from '../content/markup';
import { formatTerm, type Term } from '../content/term';
import { getTextLanguage, type ContentLanguage } from '../contentLanguage';
import type { Language } from '../language';
import type { Memo } from '../study/memo';

export type TermEntry = { type: 'term'; term: Term };

/** Without `section`, the entry is the lesson's title and introduction. */
export type LessonEntry = { type: 'lesson'; lesson: Lesson; section?: Section };

type TopicEntry = { type: 'topic'; topic: Topic };

/** `type` is 'memo' when the query matches the question's memo. */
export type QuestionEntry = { type: 'question' | 'memo'; question: Question; memo?: Memo };

export type SearchEntry = TermEntry | LessonEntry | TopicEntry | QuestionEntry;

const FOOD_FIELD_TYPES = ['origin', 'ingredients', 'microbes'] as const;

export type SearchField = {
  type:
    | 'prose'
    | (typeof FOOD_FIELD_TYPES)[number]
    | 'answer'
    | 'explanation'
    | 'term'
    | 'wrongChoice'
    | 'wrongChoiceNote'
    | 'memo';
  text: string;
};

/** A match in this text ranks above a match in a field. A term has one name on each line. */
export function getEntryTitle(entry: SearchEntry, contentLanguage: ContentLanguage): string {
  const language = getTextLanguage(contentLanguage, 'explanation');
  switch (entry.type) {
    case 'term':
      return listTermNames(entry.term).join('\n');
    case 'lesson':
      return (entry.section ?? entry.lesson).title[language];
    case 'topic':
      return entry.topic.title[language];
    case 'question':
    case 'memo':
      return stripMarkup(entry.question[getTextLanguage(contentLanguage, 'question')].stem);
  }
}

/** Returns the content's texts under the title, the most informative first. */
export function listEntryFields(
  entry: SearchEntry,
  contentLanguage: ContentLanguage,
): SearchField[] {
  const language = getTextLanguage(contentLanguage, 'explanation');
  switch (entry.type) {
    case 'term':
      return listTermFields(entry.term, language);
    case 'lesson':
      return listLessonFields(entry, language);
    case 'topic':
      return [];
    case 'question':
    case 'memo':
      return listQuestionFields(entry.question, contentLanguage);
  }
}

function listTermFields(term: Term, language: Language): SearchField[] {
  const foodFields = FOOD_FIELD_TYPES.flatMap((type) => {
    const text = term[type]?.[language];
    return text ? [{ type, text }] : [];
  });
  return [{ type: 'prose', text: term.definition[language] }, ...foodFields];
}

function listLessonFields({ lesson, section }: LessonEntry, language: Language): SearchField[] {
  const textsByBlock = section ? section.blocks.map(listBlockTexts) : [[lesson.introduction]];
  return textsByBlock.map((texts) => ({
    type: 'prose',
    text: stripMarkup(texts.map((text) => text[language]).join(' / ')),
  }));
}

function listQuestionFields(question: Question, contentLanguage: ContentLanguage): SearchField[] {
  const { correctIndex, terms } = question;
  const questionText = question[getTextLanguage(contentLanguage, 'question')];
  const language = getTextLanguage(contentLanguage, 'explanation');
  const { explanation, choiceNotes } = question[language];
  const wrongChoices = questionText.choices.filter((_choice, index) => index !== correctIndex);
  const notes = choiceNotes.filter((note) => note !== null);
  return [
    { type: 'answer', text: getChoiceText(questionText, correctIndex) },
    { type: 'explanation', text: stripMarkup(explanation) },
    ...terms.map((term): SearchField => ({ type: 'term', text: formatTerm(term, language) })),
    ...wrongChoices.map((text): SearchField => ({ type: 'wrongChoice', text })),
    ...notes.map((text): SearchField => ({ type: 'wrongChoiceNote', text })),
  ];
}
