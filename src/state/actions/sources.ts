import { reportFailure } from './toast';
import type { Stores } from '../stores';

export async function openSourceUrl(stores: Stores, url: string): Promise<void> {
  try {
    await stores.services.openUrl(url);
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('lesson.openSourceFailed'));
  }
}
