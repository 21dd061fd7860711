import * as v from 'valibot';

import { PRODUCT_IDS } from '../src/utils/entitlements';

const countSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

const scenarioSchema = v.object({
  purchaseResult: v.optional(
    v.picklist(['success', 'cancelled', 'pending', 'offline', 'error']),
    'success',
  ),
  ownedProductId: v.optional(v.picklist(PRODUCT_IDS)),
  storeDelayMs: v.optional(countSchema, '300'),
  notificationPermission: v.optional(v.picklist(['granted', 'denied']), 'granted'),
  adStatus: v.optional(v.picklist(['loaded', 'slow', 'failed', 'throws', 'house']), 'loaded'),
  databaseFault: v.optional(v.picklist(['open', 'newer', 'damaged', 'write', 'purchase', 'hang'])),
  renderFault: v.optional(v.literal('picker')),
  backupPlatform: v.optional(v.picklist(['ios', 'android']), 'ios'),
  reportResult: v.optional(v.picklist(['opened', 'noMailApp']), 'opened'),
  textSize: v.optional(v.picklist(['default', 'largest']), 'default'),
  sampleAnswerCount: v.optional(countSchema, '0'),
  sampleMemoCount: v.optional(countSchema, '0'),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;

/** Reads the scenario from the launch URL's query. Throws on an unknown value. */
export function parseScenario(launchUrl: string | null): Scenario {
  const parameters = new URLSearchParams(launchUrl?.split('?')[1]);
  const result = v.safeParse(scenarioSchema, Object.fromEntries(parameters));
  if (!result.success)
    throw new Error(`Invalid launch URL parameter: ${v.summarize(result.issues)}`);
  return result.output;
}
