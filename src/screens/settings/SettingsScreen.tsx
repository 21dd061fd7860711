import type { ReactElement } from 'react';

import { ContentLanguageRow } from './ContentLanguageRow';
import { LanguageRow } from './LanguageRow';
import { LoadBackupRow } from './LoadBackupRow';
import { RestorePurchasesRow, UnlockRow } from './PurchaseRows';
import { ReminderDeniedNotice, ReminderTimeRow, ReminderToggleRow } from './ReminderRows';
import { ResetRow } from './ResetRow';
import { SaveBackupRow } from './SaveBackupRow';
import { RowCard } from '../../components/primitives/Card';
import { IconRow } from '../../components/primitives/IconRow';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useSettings } from '../../state/hooks';
import type { ScreenProps } from '../navigation/routes';
import { ExamDateRow, RemoveExamDateRow } from '../shared/ExamDateRow';
import { ScreenHeader } from '../shared/ScreenHeader';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { examDate, notificationPermission } = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <GroupTitle title={t('settings.study')} />
      <RowCard>
        <ReminderToggleRow />
        <ReminderTimeRow />
        <ExamDateRow />
        {examDate !== null && <RemoveExamDateRow />}
      </RowCard>
      {notificationPermission === 'denied' && <ReminderDeniedNotice />}
      <GroupTitle title={t('settings.languages')} />
      <RowCard>
        <LanguageRow />
        <ContentLanguageRow />
      </RowCard>
      <GroupTitle title={t('settings.purchases')} />
      <RowCard>
        <UnlockRow />
        <RestorePurchasesRow />
      </RowCard>
      <GroupTitle title={t('settings.data')} />
      <RowCard>
        <SaveBackupRow />
        <LoadBackupRow />
        <ResetRow />
      </RowCard>
      <RowCard>
        <IconRow
          hasChevron
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
    </Screen>
  );
}

function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="textMuted">
      {title}
    </Text>
  );
}
