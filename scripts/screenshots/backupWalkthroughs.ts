import type { Walkthrough } from './walkthrough';

const FIXTURE_PATH = 'tests/fixtures/backup-v1.json';

export const backupWalkthroughs: Record<string, Walkthrough> = {
  async captureBackupDialogs(app, captureState) {
    const { t } = app;
    await app.launchApp({ backupPlatform: 'android' });
    await app.pressButton(t('chapter.startNew'));
    await app.answerQuestions(1, true);
    await app.goBack();
    await app.pressButton(t('settings.title'));
    await app.pickDate(t('examDate.title'), '2027-11-21');
    await app.pressRow(t('backup.save'));
    await captureState('backup-destination');
    await app.pressButton(t('common.cancel'));
    await app.pickBackup(FIXTURE_PATH);
    await captureState('backup-replace-changes');
    await app.pressButton(t('common.cancel'));
    const buffer = Buffer.from('\uFEFF{}', 'utf16le');
    await app.pickBackup({ name: 'backup.json', mimeType: 'application/json', buffer });
    await captureState('backup-invalid-encoding');
  },

  async captureRecovery(app, captureState) {
    const { t } = app;
    await app.launchApp({ databaseFault: 'damaged' });
    await captureState('recovery');
    await app.pressButton(t('recovery.startOver'));
    await captureState('recovery-start-over');
    await app.pressButton(t('common.cancel'));
    await app.pickBackup(FIXTURE_PATH);
    await captureState('recovery-load');
    await app.pressButton(t('recovery.loadConfirm'));
    await app.getText(t('backup.imported')).waitFor();
  },
};
