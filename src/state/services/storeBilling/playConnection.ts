import { RESPONSE_CODE } from './playResponses';
import type { PlayResponseCode, PlayStoreModule } from '../../../../modules/store-billing';

export const CONNECTION_TIMEOUT_MS = 15_000;

type PlayConnection = { ensureConnected(): Promise<PlayResponseCode> };

/**
 * Callers share one attempt, because startConnection closes the previous connection. After one
 * success, Play Billing reconnects automatically.
 */
export function createPlayConnection(nativeModule: PlayStoreModule): PlayConnection {
  let hasConnected = false;
  let currentAttempt: Promise<PlayResponseCode> | null = null;

  return {
    async ensureConnected() {
      if (hasConnected) return RESPONSE_CODE.OK;

      currentAttempt ??= startConnectionWithTimeout(nativeModule);
      try {
        const responseCode = await currentAttempt;
        hasConnected = responseCode === RESPONSE_CODE.OK;
        return responseCode;
      } finally {
        currentAttempt = null;
      }
    },
  };
}

/** The setup callback may never fire if the Play Store process dies during the attempt. */
function startConnectionWithTimeout(nativeModule: PlayStoreModule): Promise<PlayResponseCode> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(RESPONSE_CODE.SERVICE_TIMEOUT), CONNECTION_TIMEOUT_MS);
    nativeModule
      .startConnection()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
