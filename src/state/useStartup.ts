import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';

import { applyLanguage } from './actions/settings';
import { NewerDatabaseError } from './database/migrations/migrateDatabase';
import { startLifecycle } from './lifecycle';
import type { Services } from './services/services';
import { createStores, type Stores } from './stores';

export type StartupFailureCause = 'openFailed' | 'newerDatabase';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; stores: Stores }
  | { status: 'failed'; cause: StartupFailureCause };

export function useStartup(
  services: Services,
  i18n: I18n,
): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') void runStartup(services, i18n).then(setStartup);
    if (startup.status === 'ready') return startLifecycle(startup.stores);
  }, [startup, services, i18n]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}

async function runStartup(services: Services, i18n: I18n): Promise<Startup> {
  try {
    const stores = await createStores(services, i18n);
    applyLanguage(stores);
    return { status: 'ready', stores };
  } catch (error) {
    console.error(error);
    const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed';
    return { status: 'failed', cause };
  }
}
