import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { typographyByLanguage } from '../../src/components/theme/typography';
import {
  answerQuestion,
  getChoice,
  getDisplayedQuestion,
  getWrongIndex,
  pressButton,
  pressRadio,
} from '../support/interactions';
import { findAncestor, reportLayout } from '../support/layout';
import { renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { getHeading, renderNewSet, renderQuestionView } from '../support/studyLoop';
import { getQuestion, getTestBank } from '../support/testContent';

const question = getQuestion('c1-001');
const wrongIndex = getWrongIndex(question);

/** Starts and ends on Home. */
async function selectDefaultLanguage(optionLabel: string) {
  await pressButton('Settings');
  await pressButton('Question language');
  await pressRadio(optionLabel);
  await pressButton('Go back');
}

function getChoiceOrder(choices: string[]) {
  return within(screen.getByLabelText('Choices'))
    .getAllByRole('button')
    .map((button) => choices.findIndex((choice) => within(button).queryByText(choice)));
}

describe('the あ/A switch on Quiz', () => {
  it('keeps the order of the choices', async () => {
    await renderNewSet();
    const expectedOrder = getChoiceOrder(question.en.choices);

    await pressButton('Show in Japanese');

    expect(getChoiceOrder(question.ja.choices)).toEqual(expectedOrder);
  });

  it('keeps the answer, and does not announce its verdict again', async () => {
    await renderNewSet();
    await answerQuestion('wrong');
    const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Show in Japanese');

    expect(getHeading('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(question.ja.explanation)).toBeOnTheScreen();
    expect(announceText.mock.calls).toEqual([[question.ja.stem]]);
  });

  it("gives the stem its language's typography and screen reader voice", async () => {
    await renderNewSet();

    await pressButton('Show in Japanese');

    expect(getHeading(question.ja.stem)).toHaveStyle({
      fontFamily: typographyByLanguage.ja.title.fontFamily,
    });
    expect(getHeading(question.ja.stem)).toHaveProp('accessibilityLanguage', 'ja');
  });

  it('lasts until a restart', async () => {
    const device = await renderNewSet();
    await pressButton('Show in Japanese');

    await restartApp(device);
    await pressButton('Start new');

    expect(getHeading(question.en.stem)).toBeOnTheScreen();
  });
});

describe('the あ/A switch elsewhere', () => {
  it('on Question View also changes the list that opened it', async () => {
    await renderQuestionView(question.id);

    await pressButton('Show in Japanese');
    expect(getHeading(question.ja.stem)).toBeOnTheScreen();
    await pressButton('Go back');

    expect(screen.getByText(question.ja.stem)).toBeOnTheScreen();
  });

  it('on Mock exam sets the language of the exam, where a switch keeps the answer', async () => {
    await renderApp();
    await pressButton('Mock exam');
    await pressButton('Show in Japanese');
    await pressButton('Start exam');
    expect(getHeading(getDisplayedQuestion().ja.stem)).toBeOnTheScreen();
    await answerQuestion('wrong');

    await pressButton('Show in English');

    expect(getHeading(getDisplayedQuestion().en.stem)).toBeOnTheScreen();
    expect(getChoice('wrong')).toBeChecked();
  });

  it('on a lesson keeps the reading position', async () => {
    const { title } = getTestBank().sectionsById.get(question.sectionId)!.section;
    await renderQuestionView(question.id);
    await pressButton(title.en);
    await reportLayout(getHeading(title.en), 900, 400);
    fireEvent.scroll(findAncestor(getHeading(title.en), ScrollView)!, {
      nativeEvent: { contentOffset: { y: 1100 } },
    });

    await pressButton('Show in Japanese');
    await reportLayout(getHeading(title.ja), 700, 300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 850, animated: false });
  });
});

describe('the translation of a choice', () => {
  it('is shown in English feedback, and not before the answer', async () => {
    await renderNewSet();
    expect(screen.queryByText(question.ja.choices[wrongIndex]!)).toBeNull();

    await answerQuestion('wrong');

    expect(screen.getByText(question.ja.choices[wrongIndex]!)).toBeOnTheScreen();
  });

  it('is absent from Japanese feedback', async () => {
    await renderApp();
    await selectDefaultLanguage('Japanese');
    await pressButton('Start new');

    await answerQuestion('wrong');

    expect(screen.queryByText(question.en.choices[wrongIndex]!)).toBeNull();
  });
});

describe('"Question language" in Settings', () => {
  it('is stored, and replaces the choice of the switch', async () => {
    const { database } = await renderNewSet();
    await pressButton('Show in Japanese');
    await pressButton('Close');

    await selectDefaultLanguage('English');
    await pressButton('Start new');

    expect(database.getRows('Settings')).toMatchObject([{ contentLanguage: 'en' }]);
    expect(getHeading(question.en.stem)).toBeOnTheScreen();
  });
});

describe('Japanese questions with English explanations', () => {
  it('show the English stem only after the answer', async () => {
    await renderApp();
    await selectDefaultLanguage('Japanese + English');
    await pressButton('Start new');
    expect(screen.queryByText(question.en.stem)).toBeNull();

    await answerQuestion('wrong');

    expect(screen.getByText(question.en.stem)).toBeOnTheScreen();
  });

  it('are restored by switching twice', async () => {
    await renderApp();
    await selectDefaultLanguage('Japanese + English');
    await pressButton('Start new');
    await answerQuestion('wrong');

    await pressButton('Show in English');
    await pressButton('Show in Japanese');

    expect(getHeading(question.ja.stem)).toBeOnTheScreen();
    expect(screen.getByText(question.en.explanation)).toBeOnTheScreen();
    expect(screen.getByText(question.en.choiceNotes[wrongIndex]!)).toBeOnTheScreen();
  });

  it('are found by the English explanation, and listed by the Japanese stem', async () => {
    await renderApp();
    await selectDefaultLanguage('Japanese + English');
    await pressButton('Search');

    fireEvent.changeText(screen.getByRole('searchbox'), question.en.explanation);
    await waitForIdle();

    expect(screen.getByText(question.ja.stem)).toBeOnTheScreen();
  });
});
