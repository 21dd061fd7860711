import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Dialog } from '../../components/primitives/Dialog';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { reportFailure } from '../../state/actions/toast';
import { useStores } from '../../state/storesContext';

type ReportProblemButtonProps = { contentType: 'question' | 'lesson'; contentId: string };

/** The report holds `contentId` and the app version, and nothing about the user. */
export function ReportProblemButton({
  contentType,
  contentId,
}: ReportProblemButtonProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { problemReports } = stores.services;
  const [isAddressDialogOpen, setIsAddressDialogOpen] = useState(false);
  const closeDialog = (): void => setIsAddressDialogOpen(false);
  const details = [
    t(`report.${contentType}Id`, { contentId }),
    t('report.version', { version: Constants.expoConfig?.version }),
  ].join('\n');

  async function openDraft(): Promise<void> {
    try {
      await problemReports.openDraft({
        subject: t('report.subject', { contentId }),
        body: `${details}\n\n${t('report.prompt')}\n`,
      });
    } catch (error) {
      if (problemReports.mailAddress) {
        setIsAddressDialogOpen(true);
      } else {
        reportFailure(stores, error, t('report.shareFailed'));
      }
    }
  }

  return (
    <View>
      <Button variant="plain" icon="flag-outline" label={t('report.button')} onPress={openDraft} />
      {isAddressDialogOpen && (
        <Dialog
          title={t('report.mailFailedTitle')}
          onDismiss={closeDialog}
          actions={<Button label={t('common.close')} onPress={closeDialog} />}
        >
          <Text>{t('report.mailFailedMessage')}</Text>
          <Card>
            <Text selectable variant="bodyStrong">
              {problemReports.mailAddress}
            </Text>
            <Text selectable color="textMuted">
              {details}
            </Text>
          </Card>
        </Dialog>
      )}
    </View>
  );
}
