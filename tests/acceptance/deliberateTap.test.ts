import { getButton, getChoice } from '../support/interactions';
import { renderExam } from '../support/mockExam';
import { advanceTime, waitForIdle } from '../support/renderApp';
import { getQuestionCounter } from '../support/studyLoop';
import { DISTANT_POINT, tapControl, tapTwice } from '../support/taps';

describe('a deliberate tap', () => {
  it('elsewhere is accepted at once', async () => {
    await renderExam();

    tapControl(getChoice('correct'));
    await advanceTime(0);
    tapControl(getButton('Next'), DISTANT_POINT);
    await waitForIdle();

    expect(getQuestionCounter()).toHaveTextContent('2/20');
  });

  it('on the same control is accepted after 350 ms', async () => {
    await renderExam();

    await tapTwice(getButton('Next'), 350, () => getButton('Next'));

    expect(getQuestionCounter()).toHaveTextContent('3/20');
  });
});
