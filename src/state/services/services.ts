import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { ProblemReports } from './problemReports';
import type { Reminders } from './reminders';
import type { Content } from '../../utils/content/bankValidation';
import type { RandomSource } from '../../utils/random';
import type { SqlConnection } from '../database/connection';

export interface Clock {
  getNow(): Date;
  /** Measures durations: it does not jump when the device's clock is changed. */
  getMonotonicMs(): number;
}

/** The JavaScript runtime, whose `Date` keeps the time zone that it started in. */
export interface Runtime {
  isTimeZoneStale(): boolean;
  reloadApp(): Promise<void>;
}

/** Everything outside the app's own logic. An entry point builds these and passes them to App. */
export type Services = {
  content: Content;
  openDatabase: () => Promise<SqlConnection>;
  /** Renames the closed database's files, so that `openDatabase` creates an empty one. */
  archiveDatabase: () => Promise<void>;
  clock: Clock;
  runtime: Runtime;
  random: RandomSource;
  getDeviceLanguageCode: () => string | null;
  billing: Billing;
  reminders: Reminders;
  backupFiles: BackupFiles;
  problemReports: ProblemReports;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<unknown>;
};
