import type { Walkthrough } from './walkthrough';

export const settingsWalkthroughs: Record<string, Walkthrough> = {
  async captureSettings(app, captureState) {
    const { t } = app;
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
    await app.launchApp({ renderFault: 'picker' });
    await app.pressButton(app.t('settings.title'));
    await app.pressRow(app.t('examDate.title'));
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
