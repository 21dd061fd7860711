import { screen } from '@testing-library/react-native';

import { listIdRange } from '../support/fixedContent';
import { getDisplayedQuestion } from '../support/interactions';
import { renderExam } from '../support/mockExam';
import { renderApp, restartApp, resumeAppAt } from '../support/renderApp';
import { getOpenChapterCount, returnToForeground } from '../support/serviceInteractions';
import type { TestDevice } from '../support/testDevice';

async function receiveOmittingReply({ billing }: TestDevice) {
  await billing.revokePurchase('unlock_all', { shouldNotify: false });
  await returnToForeground();
}

describe('a store reply that omits the owned product', () => {
  it('leaves an exam with 99 answers on screen', async () => {
    const device = await renderExam({
      ownedProductId: 'unlock_all',
      type: 'full',
      questionIds: [...listIdRange(1, 1, 50), ...listIdRange(2, 1, 50)],
      correctCount: 99,
      currentIndex: 99,
    });

    await receiveOmittingReply(device);

    expect(getDisplayedQuestion().id).toBe('c2-050');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is counted across restarts', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await receiveOmittingReply(device);
    await restartApp(device);
    expect(getOpenChapterCount()).toBe(6);

    jest.setSystemTime(new Date('2027-10-24T09:01'));
    await restartApp(device);

    expect(getOpenChapterCount()).toBe(1);
  });

  it('is not counted again while the store is unreachable', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await receiveOmittingReply(device);
    device.billing.isOffline = true;

    await resumeAppAt('2027-11-01T09:00');
    await resumeAppAt('2027-12-01T09:00');

    expect(getOpenChapterCount()).toBe(6);
  });
});
