import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadBank } from './bank';
import { prepareDatabase, type Database } from './database/database';
import { selectEntitlements } from './database/entitlements';
import { selectPendingPurchases } from './database/pendingPurchases';
import { selectSettings } from './database/settings';
import type { Services } from './services/services';
import { readStudyState, type StudyState } from './studyState';
import { createFreeBank, type Bank } from '../utils/content/bank';
import type { Purchase } from '../utils/entitlements';
import type { Language } from '../utils/language';
import { getLocalDay, type LocalDay } from '../utils/localDay';
import type { Ownership } from '../utils/ownership';
import type { Settings } from '../utils/settings';
import type { ToastMessage } from '../utils/toast';

type EntitlementState = Ownership & {
  /** Paid for, but the write of the entitlement failed. */
  unsavedPurchases: Purchase[];
};

/** The stores hold data only. The functions in actions/ take `Stores` and change them. */
export type Stores = {
  services: Services;
  database: Database;
  i18n: I18n;
  /** Includes locked chapters and unsubmitted papers. Lists and sets use getUnlockedBank. */
  bank: Bank;
  freeBank: Bank;
  progress: StoreApi<StudyState['progress']>;
  studySet: StoreApi<StudyState['studySet']>;
  exam: StoreApi<StudyState['exam']>;
  memos: StoreApi<StudyState['memos']>;
  bookmarks: StoreApi<StudyState['bookmarks']>;
  entitlements: StoreApi<EntitlementState>;
  settings: StoreApi<Settings>;
  /** The choice made with the あ/A switch, which overrides the setting and is not stored. */
  contentLanguage: StoreApi<{ override: Language | null }>;
  calendar: StoreApi<{ today: LocalDay }>;
  toast: StoreApi<{ toast: ToastMessage | null }>;
};

/** Opens and migrates the database, and loads it into new stores. A failure deletes nothing. */
export async function createStores(services: Services, i18n: I18n): Promise<Stores> {
  const connection = await services.openDatabase();
  try {
    const database = await prepareDatabase(connection);
    const bank = loadBank(services.content);
    const studyState = await readStudyState(connection, bank);
    const entitlements = await selectEntitlements(connection);
    const pendingPurchases = await selectPendingPurchases(connection);
    const settings = await selectSettings(connection);
    return {
      services,
      database,
      i18n,
      bank,
      freeBank: createFreeBank(bank),
      progress: createStore(() => studyState.progress),
      studySet: createStore(() => studyState.studySet),
      exam: createStore(() => studyState.exam),
      memos: createStore(() => studyState.memos),
      bookmarks: createStore(() => studyState.bookmarks),
      entitlements: createStore<EntitlementState>(() => ({
        entitlements,
        pendingPurchases,
        unsavedPurchases: [],
      })),
      settings: createStore(() => settings),
      contentLanguage: createStore<{ override: Language | null }>(() => ({ override: null })),
      calendar: createStore(() => ({ today: getLocalDay(services.clock.getNow()) })),
      toast: createStore<{ toast: ToastMessage | null }>(() => ({ toast: null })),
    };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
