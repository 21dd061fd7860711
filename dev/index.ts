import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getLinkingURL, openSettings } from 'expo-linking';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { browserBackupFiles, browserBackupFilesWithDirectory } from './browser/browserBackupFiles';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserProblemReports } from './browser/browserProblemReports';
import { emulateLargestText } from './browser/emulateLargestText';
import { createFakeAdSlot } from './FakeAdSlot';
import { FakeBilling } from './FakeBilling';
import { FakeReminders } from './FakeReminders';
import { FaultyDateTimePicker } from './FaultyDateTimePicker';
import { parseScenario } from './scenario';
import { archiveScenarioDatabase, openScenarioDatabase } from './scenarioDatabase';
import { App, type AppProps } from '../src/App';
import { HouseAdSlot } from '../src/components/platform/HouseAdSlot';
import { NativeDateTimePicker } from '../src/components/platform/NativeDateTimePicker';
import { bundledContent } from '../src/state/services/bundledContent';
import { deviceServices } from '../src/state/services/deviceServices';
import { systemBackupFiles } from '../src/state/services/systemBackupFiles';
import { createSystemProblemReports } from '../src/state/services/systemProblemReports';

const scenario = parseScenario(getLinkingURL());
const isBrowser = Platform.OS === 'web';
const DateTimePicker = isBrowser ? BrowserDateTimePicker : NativeDateTimePicker;
const previewBackupFiles =
  scenario.backupPlatform === 'android' ? browserBackupFilesWithDirectory : browserBackupFiles;

if (isBrowser && scenario.textSize === 'largest') emulateLargestText();

const appProps: AppProps = {
  services: {
    ...deviceServices,
    content: bundledContent,
    openDatabase: () => openScenarioDatabase(scenario),
    archiveDatabase: () => archiveScenarioDatabase(scenario),
    billing: new FakeBilling({
      defaultOutcome: scenario.purchaseResult,
      ownedProductId: scenario.ownedProductId,
      delayMs: scenario.storeDelayMs,
      storage: AsyncStorage,
    }),
    reminders: new FakeReminders({
      promptReply: scenario.notificationPermission,
      storage: AsyncStorage,
    }),
    backupFiles: isBrowser ? previewBackupFiles : systemBackupFiles,
    problemReports: isBrowser
      ? browserProblemReports[scenario.reportResult]
      : createSystemProblemReports(),
    openSystemSettings: isBrowser
      ? async () => window.alert('A phone opens its system settings here.')
      : openSettings,
  },
  components: {
    AdSlot: scenario.adStatus === 'house' ? HouseAdSlot : createFakeAdSlot(scenario.adStatus),
    DateTimePicker: scenario.renderFault === 'picker' ? FaultyDateTimePicker : DateTimePicker,
  },
};

registerRootComponent(() => createElement(App, appProps));
