import type { Walkthrough } from './walkthrough';

export const settingsWalkthroughs: Record<string, Walkthrough> = {
  async captureUnlock(app, captureState) {
    const { t, page } = app;
    await app.launchApp();
    await app.openChapter(4);
    await app.getText('¥600').waitFor();
    await captureState('unlock');
    await app.pressControl(
      page.getByRole('radio', { name: t('unlock.products.unlock_all.title') }),
    );
    await app.pressButton(t('unlock.buyFor', { price: '¥600' }));
    await app.getText(t('unlock.successTitle')).waitFor();
    await captureState('unlock-success');
    await app.goBack();
    await app.pressButton(t('settings.title'));
    await app.pressRow(t('purchases.removeAds'));
    await app.getText('¥900').waitFor();
    await captureState('unlock-owns-questions');
    await app.pressButton(t('unlock.buyFor', { price: '¥900' }));
    await app.pressButton(t('common.done'));
    await captureState('settings-owns-bundle');
    await app.pressRow(t('purchases.owned'));
    await captureState('unlock-owns-bundle');
  },

  async captureStoreFailures(app, captureState) {
    const { t } = app;
    await app.launchApp({ storeDelayMs: 600_000 });
    await app.openChapter(2);
    await captureState('unlock-loading');
    await app.pressButton(t('unlock.buy'));
    await captureState('unlock-buying');
    await app.launchApp({ purchaseResult: 'offline', storeDelayMs: 0 });
    await app.openChapter(2);
    await captureState('unlock-offline');
    await app.pressButton(t('unlock.buy'));
    await captureState('unlock-offline-buy');
    for (const purchaseResult of ['pending', 'error', 'cancelled'] as const) {
      await app.launchApp({ purchaseResult, storeDelayMs: 0 });
      await app.openChapter(2);
      await app.pressButton(t('unlock.buyFor', { price: '¥900' }));
      await captureState(`unlock-${purchaseResult}`);
    }
    await app.pressButton(t('purchases.restore'));
    await captureState('unlock-nothing-to-restore');
  },

  async captureSettings(app, captureState) {
    const { t, page } = app;
    await app.launchApp({ notificationPermission: 'denied' });
    await app.pressButton(t('settings.title'));
    await app.toggleSwitch();
    await captureState('settings-reminder-denied');
    await app.launchApp();
    await app.pressButton(t('settings.title'));
    await app.toggleSwitch();
    await app.pickDate(t('examDate.title'), '2027-11-14');
    await captureState('settings');
    await app.pressRow(t('reminder.time'));
    await captureState('settings-time');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('language.title'));
    await captureState('settings-language');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('about.title'));
    await captureState('about');
  },

  async captureBackup(app, captureState) {
    const { t } = app;
    await app.launchApp({ sampleAnswerCount: 486, sampleMemoCount: 12 });
    await app.pressButton(t('settings.title'));
    await app.pickBackup({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from('{"format":'),
    });
    await captureState('backup-invalid');
    await app.pressButton(t('common.close'));
    await app.pickBackup(await app.saveBackup());
    await captureState('backup-replace');
    await app.pressButton(t('backup.replace'));
    await app.getText(t('backup.imported')).waitFor();
    await captureState('backup-loaded');
  },

  async captureBackupProgress(app, captureState) {
    const { t } = app;
    await app.launchApp({ sampleAnswerCount: 486 });
    await app.pressButton(t('settings.title'));
    const filePath = await app.saveBackup();
    await app.launchApp({ databaseFault: 'hang' });
    await app.pressButton(t('settings.title'));
    await app.pressRow(t('backup.save'));
    await captureState('backup-saving');
    await app.launchApp({ databaseFault: 'hang' });
    await app.pressButton(t('settings.title'));
    await app.pickBackup(filePath);
    await app.pressButton(t('backup.replace'));
    await captureState('backup-loading');
  },

  async captureFaults(app, captureState) {
    await app.launchApp({ adStatus: 'throws' });
    await captureState('render-failed');
    await app.launchApp({ databaseFault: 'open' });
    await captureState('database-open-failed');
    await app.launchApp({ databaseFault: 'newer' });
    await captureState('database-newer');
    await app.launchApp({ databaseFault: 'write' });
    await app.pressButton(app.t('chapter.startNew'));
    await app.pressChoice(true);
    await captureState('quiz-write-failed');
  },
};
