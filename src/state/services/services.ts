import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { Reminders } from './reminders';
import type { Content } from '../../utils/content/bankValidation';
import type { RandomSource } from '../../utils/random';
import type { SqlConnection } from '../database/connection';

export interface Clock {
  getNow(): Date;
  /** Measures durations: it does not jump when the device's clock is changed. */
  getMonotonicMs(): number;
}

/** Everything outside the app's own logic. An entry point builds these and passes them to App. */
export type Services = {
  content: Content;
  openDatabase: () => Promise<SqlConnection>;
  clock: Clock;
  random: RandomSource;
  getDeviceLanguageCode: () => string | null;
  billing: Billing;
  reminders: Reminders;
  backupFiles: BackupFiles;
  openSystemSettings: () => Promise<void>;
};
