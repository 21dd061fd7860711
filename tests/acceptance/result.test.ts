import { screen } from '@testing-library/react-native';

import { answerQuestions, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('acceptance check 4: confetti', () => {
  it('plays for 10/10 on the first pass', async () => {
    await renderApp();
    await pressButton('Start new');

    await answerQuestions(10, 'correct');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  it('does not play after a miss, even if its repeat is correct', async () => {
    await renderApp();
    await pressButton('Start new');

    await answerQuestions(1, 'wrong');
    await answerQuestions(10, 'correct');

    expect(screen.getByText('9/10')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});
