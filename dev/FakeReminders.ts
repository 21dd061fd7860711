import { createMemoryStorage, type KeyValueStorage } from './keyValueStorage';
import type { NotificationBody, Reminders } from '../src/state/services/reminders';
import type { NotificationPermission } from '../src/utils/settings';

type PromptReply = 'granted' | 'denied';

type Schedule = { reminderTime: string; notificationBodies: NotificationBody[] };

const STORAGE_KEY = 'fakeReminders.permission';

/** Records the schedule in memory and shows no notification. */
export class FakeReminders implements Reminders {
  promptReply: PromptReply;
  schedule: Schedule | null = null;
  promptCount = 0;

  private readonly storage: KeyValueStorage;

  constructor(options: { promptReply?: PromptReply; storage?: KeyValueStorage } = {}) {
    this.promptReply = options.promptReply ?? 'granted';
    this.storage = options.storage ?? createMemoryStorage();
  }

  async scheduleReminders(
    reminderTime: string,
    notificationBodies: NotificationBody[],
  ): Promise<void> {
    this.schedule = { reminderTime, notificationBodies };
  }

  async cancelReminders(): Promise<void> {
    this.schedule = null;
  }

  async dismissReminders(): Promise<void> {}

  async getPermission(): Promise<NotificationPermission> {
    const permission = await this.storage.getItem(STORAGE_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  }

  async requestPermission(): Promise<PromptReply> {
    this.promptCount += 1;
    await this.setPermission(this.promptReply);
    return this.promptReply;
  }

  /** Changes the permission as the user would in the system's settings. */
  setPermission(permission: NotificationPermission): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, permission);
  }
}
