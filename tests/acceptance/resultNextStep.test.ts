import { answerQuestions, getDisplayedQuestion, pressButton } from '../support/interactions';
import { renderLesson } from '../support/lessons';
import { renderApp } from '../support/renderApp';
import { createReviewStates, getHeading, getStat, renderReviewSet } from '../support/studyLoop';

describe('what Result says comes next', () => {
  it('counts the reviews still due today', async () => {
    await renderReviewSet(createReviewStates(1, 23));

    await answerQuestions(20, 'correct');

    expect(getStat('3 due today')).toBeOnTheScreen();
  });

  it('offers the next new questions after the last review', async () => {
    await renderReviewSet(createReviewStates(1, 2));
    await answerQuestions(2, 'correct');

    await pressButton('Next: 10 new questions');

    expect(getDisplayedQuestion().id).toBe('c1-003');
  });

  it('leads from a topic to the next topic', async () => {
    await renderApp();
    await pressButton(/^Fermentation basics,/);
    await pressButton(/^Topic 1A,/);
    await pressButton('Practice this topic');
    await answerQuestions(10, 'correct');

    await pressButton('Next: Topic 1B');

    expect(getHeading('Topic 1B')).toBeOnTheScreen();
  });

  it('leads from a lesson to the next lesson, with the chapter behind it', async () => {
    await renderLesson('Lesson 1-1');
    await pressButton('Practice');
    await answerQuestions(10, 'correct');

    await pressButton('Next: Lesson 1-2');
    expect(getHeading('Lesson 1-2')).toBeOnTheScreen();

    await pressButton('Go back');
    expect(getHeading('Fermentation basics')).toBeOnTheScreen();
  });
});
