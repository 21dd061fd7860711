import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';

import { importBackup } from './actions/backup';
import { applyLanguage } from './actions/settings';
import { isCorruptionError } from './database/corruption';
import { NewerDatabaseError } from './database/migrations/migrateDatabase';
import { startLifecycle } from './lifecycle';
import type { Services } from './services/services';
import { createStores, type Stores } from './stores';
import type { Backup } from '../utils/backup/backupSchema';
import type { ProgressListener } from '../utils/backup/progressListener';

export type StartupFailureCause = 'openFailed' | 'newerDatabase';

type Startup =
  | { status: 'loading' }
  | { status: 'corrupt' }
  | { status: 'ready'; stores: Stores }
  | { status: 'failed'; cause: StartupFailureCause };

/** Archives the corrupt database, and starts on a new one that is empty or holds `backup`. */
export type RecoverDatabase = (
  backup: Backup | null,
  onProgress: ProgressListener,
) => Promise<void>;

export function useStartup(
  services: Services,
  i18n: I18n,
): { startup: Startup; retryStartup: () => void; recoverDatabase: RecoverDatabase } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') void runStartup(services, i18n).then(setStartup);
    if (startup.status === 'ready') {
      const { stores } = startup;
      void stores.database.waitForCorruption().then(() => setStartup({ status: 'corrupt' }));
      return startLifecycle(stores);
    }
  }, [startup, services, i18n]);

  const recoverDatabase: RecoverDatabase = async (backup, onProgress) => {
    const nextStartup = await services
      .archiveDatabase()
      .then(() => runStartup(services, i18n), reportStartupError);
    if (nextStartup.status === 'ready' && backup) {
      await importBackup(nextStartup.stores, backup, onProgress);
    }
    setStartup(nextStartup);
  };

  return { startup, retryStartup: () => setStartup({ status: 'loading' }), recoverDatabase };
}

async function runStartup(services: Services, i18n: I18n): Promise<Startup> {
  try {
    const stores = await createStores(services, i18n);
    applyLanguage(stores);
    return { status: 'ready', stores };
  } catch (error) {
    return reportStartupError(error);
  }
}

function reportStartupError(error: unknown): Startup {
  console.error(error);
  if (isCorruptionError(error)) return { status: 'corrupt' };
  const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed';
  return { status: 'failed', cause };
}
