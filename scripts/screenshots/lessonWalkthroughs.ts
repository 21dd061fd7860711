import type { Walkthrough } from './walkthrough';
import { listBlockTexts, type Block } from '../../src/utils/content/block';
import type { Lesson } from '../../src/utils/content/lesson';
import { stripMarkup } from '../../src/utils/content/markup';
import type { PreviewApp } from '../preview/PreviewApp';

const BLOCK_TYPES = [
  'drawing',
  'steps',
  'table',
  'comparison',
  'keyPoints',
  'barChart',
  'timeline',
  'regionDiagram',
] as const;

/** Returns the first lesson with a block of `blockType`, and that block's first text. */
function findFirstBlock(
  { bank, language }: PreviewApp,
  blockType: Block['type'],
): { lesson: Lesson; text: string } {
  for (const lesson of bank.lessons) {
    const block = lesson.sections
      .flatMap(({ blocks }) => blocks)
      .find(({ type }) => type === blockType);
    const [text] = block ? listBlockTexts(block) : [];
    if (text) return { lesson, text: stripMarkup(text[language]) };
  }
  throw new Error(`No lesson has a block of type ${blockType}`);
}

export const lessonWalkthroughs: Record<string, Walkthrough> = {
  async captureLessonFigures(app, captureState) {
    let displayedLesson: Lesson | undefined;
    for (const blockType of BLOCK_TYPES) {
      const { lesson, text } = findFirstBlock(app, blockType);
      if (lesson !== displayedLesson) {
        await app.launchApp({ ownedProductId: 'unlock_all' });
        await app.openChapter(lesson.topic.chapterId);
        await app.pressControl(app.getText(lesson.title[app.language]).last());
        await app.getRow(app.t('lesson.sources')).waitFor();
        displayedLesson = lesson;
      }
      await app
        .getText(createWrappedTextPattern(text))
        .first()
        .evaluate(
          (element, marginPx) => {
            element.style.scrollMarginTop = `${marginPx}px`;
            element.scrollIntoView();
          },
          blockType === 'drawing' ? 240 : 60,
        );
      await captureState(`lesson-${blockType}`);
    }
    await app.pressButton(app.t('selfTest.start'));
    await captureState('lesson-self-test');
  },

  async captureLessonFromQuiz(app, captureState) {
    const { t } = app;
    await app.launchApp();
    await app.pressButton(t('chapter.startNew'));
    await captureState('quiz-lesson-offer');
    await app.pressRow(t('lesson.offer'));
    await captureState('lesson');
    await app.pressRow(t('lesson.sources'));
    await captureState('lesson-sources');
    await app.pressButton(t('lesson.backToQuiz'));
    await app.pressChoice(false);
    await app.pressRow(t('lesson.titleCaption', { title: '' }));
    await captureState('lesson-at-section');
  },

  async captureGlossary(app, captureState) {
    const { t, page } = app;
    const pressFirstTerm = (): Promise<void> =>
      app.pressControl(page.getByRole('button', { name: /[.。]$/ }).first());
    await app.launchApp();
    await app.pressRow(t('glossary.title'));
    await captureState('glossary-free');
    await app.pressControl(page.getByRole('radio', { name: app.getChapterTitle(2) }));
    await pressFirstTerm();
    await captureState('term-locked-lesson');
    await app.launchApp({ ownedProductId: 'unlock_all' });
    await app.pressRow(t('glossary.title'));
    await app.pressButton(t('selfTest.start'));
    await pressFirstTerm();
    await captureState('glossary-self-test');
    await pressFirstTerm();
    await captureState('term');
  },
};

/** A figure can break Japanese `text` with a newline between any two characters. */
function createWrappedTextPattern(text: string): RegExp {
  const escapedCharacters = Array.from(text, (character) =>
    character.replace(/[.*+?^${}()|[\]\\]/, '\\$&'),
  );
  return new RegExp(`^${escapedCharacters.join('\\n?')}$`);
}
