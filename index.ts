import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { storeBillingModule } from './modules/store-billing';
import { App, type AppProps } from './src/App';
import { HouseAdSlot } from './src/components/platform/HouseAdSlot';
import { NativeDateTimePicker } from './src/components/platform/NativeDateTimePicker';
import { bundledContent } from './src/state/services/bundledContent';
import { deviceServices } from './src/state/services/deviceServices';
import { createNotificationReminders } from './src/state/services/notificationReminders';
import { createStoreBilling } from './src/state/services/storeBilling/createStoreBilling';
import { systemBackupFiles } from './src/state/services/systemBackupFiles';
import { createSystemProblemReports } from './src/state/services/systemProblemReports';

const appProps: AppProps = {
  services: {
    ...deviceServices,
    content: bundledContent,
    billing: createStoreBilling(storeBillingModule),
    reminders: createNotificationReminders(),
    backupFiles: systemBackupFiles,
    problemReports: createSystemProblemReports(process.env.EXPO_PUBLIC_REPORT_MAIL_ADDRESS),
    openSystemSettings: openSettings,
  },
  components: { AdSlot: HouseAdSlot, DateTimePicker: NativeDateTimePicker },
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, appProps));
