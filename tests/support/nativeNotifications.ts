import type { DateTriggerInput, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../../src/utils/settings';

type StoredRequest = { identifier: string; body: unknown; date: Date };

const AndroidImportance = { NONE: 2, DEFAULT: 5 };
const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };

const IOS_STATUS_BY_PERMISSION = {
  undetermined: IosAuthorizationStatus.NOT_DETERMINED,
  denied: IosAuthorizationStatus.DENIED,
  granted: IosAuthorizationStatus.AUTHORIZED,
};

function createSystemState() {
  return {
    permission: 'undetermined' as NotificationPermission,
    promptReply: 'granted' as NotificationPermission,
    channelIds: new Set<string>(),
    isChannelBlocked: false,
    /** A request is pending until its date, and delivered from then on. */
    requests: [] as StoredRequest[],
  };
}

/** The operating system's state, which outlives an app restart. */
export const notificationSystem = createSystemState();

beforeEach(() => void Object.assign(notificationSystem, createSystemState()));

export function listPendingRequests() {
  return notificationSystem.requests
    .filter(isPending)
    .sort((first, second) => first.date.getTime() - second.date.getTime());
}

export function listDeliveredBodies() {
  return notificationSystem.requests.flatMap((request) => (isPending(request) ? [] : request.body));
}

export function countNativeCalls() {
  return Object.values(nativeFunctions).reduce((sum, { mock }) => sum + mock.calls.length, 0);
}

function isPending({ date }: StoredRequest) {
  return date.getTime() > Date.now();
}

function removeRequests(shouldRemove: (request: StoredRequest) => boolean) {
  notificationSystem.requests = notificationSystem.requests.filter((entry) => !shouldRemove(entry));
}

function cancelRequest(identifier: string) {
  removeRequests((request) => request.identifier === identifier && isPending(request));
}

function getPermissionReply() {
  const { permission } = notificationSystem;
  const reply = { granted: permission === 'granted', canAskAgain: permission !== 'denied' };
  return Platform.OS === 'ios'
    ? { ...reply, status: permission, ios: { status: IOS_STATUS_BY_PERMISSION[permission] } }
    : { ...reply, status: reply.granted ? 'granted' : 'denied' };
}

function getChannel(id: string) {
  if (Platform.OS === 'ios' || !notificationSystem.channelIds.has(id)) return null;
  const { NONE, DEFAULT } = AndroidImportance;
  return { id, importance: notificationSystem.isChannelBlocked ? NONE : DEFAULT };
}

const nativeFunctions = {
  getPermissionsAsync: jest.fn(async () => getPermissionReply()),
  requestPermissionsAsync: jest.fn(async () => {
    const { permission, promptReply, channelIds } = notificationSystem;
    const canPrompt = Platform.OS === 'ios' || channelIds.size > 0;
    if (permission === 'undetermined' && canPrompt) notificationSystem.permission = promptReply;
    return getPermissionReply();
  }),
  getNotificationChannelAsync: jest.fn(async (id: string) => getChannel(id)),
  setNotificationChannelAsync: jest.fn(async (id: string) => {
    notificationSystem.channelIds.add(id);
    return getChannel(id);
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () =>
    listPendingRequests().map(({ identifier, body }) => ({ identifier, content: { body } })),
  ),
  scheduleNotificationAsync: jest.fn(async (input: Required<NotificationRequestInput>) => {
    const { identifier, content, trigger } = input;
    const date = new Date((trigger as DateTriggerInput).date);
    cancelRequest(identifier);
    notificationSystem.requests.push({ identifier, body: content.body, date });
    return identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id: string) => cancelRequest(id)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => removeRequests(isPending)),
  dismissAllNotificationsAsync: jest.fn(async () => removeRequests((entry) => !isPending(entry))),
};

/** Replaces expo-notifications, with the replies that it documents for the preset's platform. */
export const notificationsModule = {
  ...nativeFunctions,
  AndroidImportance,
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
};
