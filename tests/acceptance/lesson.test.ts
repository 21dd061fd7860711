import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { createFixedContent, listIdRange } from '../support/fixedContent';
import { getButton, getDisplayedQuestion, pressButton } from '../support/interactions';
import { pressLink, renderLesson } from '../support/lessons';
import { getHeading, getListedQuestionIds, getQuestionCounter } from '../support/studyLoop';
import { setTestContent } from '../support/testContent';

// lesson-1-1 also teaches the questions of the second topic, which leaves lesson-1-2 with none.
setTestContent(
  createFixedContent(
    Object.fromEntries(listIdRange(1, 11, 20).map((id) => [id, { sectionId: 'section-1-1-1' }])),
  ),
);

describe('a lesson', () => {
  it('shows its chapter, reading time, introduction and sections', async () => {
    await renderLesson();

    expect(screen.getByText('Chapter 1 · 1 minute')).toBeOnTheScreen();
    expect(screen.getByText('Introduction 1-1')).toBeOnTheScreen();
    expect(getHeading('First section 1-1')).toBeOnTheScreen();
    expect(screen.getByText('Key point 1-1')).toBeOnTheScreen();
  });

  it('opens a source in the browser', async () => {
    const { openUrl } = await renderLesson();

    await pressButton('Sources');
    await pressLink('example.org');

    expect(openUrl).toHaveBeenCalledWith('https://example.org/lesson-1-1');
  });

  it('says so when a source cannot be opened', async () => {
    allowConsoleOutput(/Injected fault/);
    const { openUrl } = await renderLesson();
    openUrl.mockRejectedValue(new Error('Injected fault'));

    await pressButton('Sources');
    await pressLink('example.org');

    expect(screen.getByText("Couldn't open the page in your browser.")).toBeOnTheScreen();
  });

  it('lists and practices the questions that it teaches, whatever their topic', async () => {
    await renderLesson();
    expect(getListedQuestionIds()).toEqual(listIdRange(1, 1, 20));

    await pressButton('Practice');

    expect(getQuestionCounter()).toHaveTextContent('1/20');
  });

  it("practices its topic's questions when it teaches none", async () => {
    await renderLesson('Lesson 1-2');

    await pressButton('Practice topic');

    expect(getDisplayedQuestion().id).toBe('c1-011');
  });

  it('is replaced by the next lesson, so that Back returns to the chapter', async () => {
    await renderLesson();

    await pressButton('Lesson 1-2');
    expect(getHeading('Lesson 1-2')).toBeOnTheScreen();
    await pressButton('Go back');

    expect(getHeading('Fermentation basics')).toBeOnTheScreen();
  });

  it('leads to Unlock when the next lesson is locked', async () => {
    await renderLesson('Lesson 1-5');

    await pressButton('Lesson 2-1, locked');

    expect(getButton(/^Restore/)).toBeOnTheScreen();
    expect(screen.queryByText('Introduction 2-1')).toBeNull();
  });

  it('stays open under Unlock, for a user who does not buy', async () => {
    await renderLesson('Lesson 1-5');
    await pressButton('Lesson 2-1, locked');

    await pressButton('Close');

    expect(getHeading('Lesson 1-5')).toBeOnTheScreen();
  });

  it("leads an owner to the next chapter's first lesson", async () => {
    await renderLesson('Lesson 1-5', { ownedProductId: 'unlock_all' });

    await pressButton('Lesson 2-1');

    expect(screen.getByText('Introduction 2-1')).toBeOnTheScreen();
  });
});
