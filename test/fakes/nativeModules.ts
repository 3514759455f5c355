import { NativeModules } from "react-native";

// Import this before an adapter: a Turbo Module spec looks its module up when it is loaded.

function createEventMock() {
  return jest.fn(() => ({ remove: jest.fn() }));
}

export const nativeAlarms = {
  setSchedule: jest.fn(),
  previewSound: jest.fn(),
  readEvents: jest.fn(async () => "[]"),
  acknowledgeEvents: jest.fn(),
  getAuthorization: jest.fn(async () => "granted"),
  requestAuthorization: jest.fn(async () => "granted"),
  onEventAppended: createEventMock(),
};

export const nativeDevice = {
  getCurrentFix: jest.fn(),
  getCondition: jest.fn(),
  openSettingsPage: jest.fn(),
  setWidgetSnapshot: jest.fn(),
};

export const nativePush = {
  requestToken: jest.fn(),
  deleteToken: jest.fn(),
  onMessage: createEventMock(),
};

Object.assign(NativeModules, {
  StartklarAlarms: nativeAlarms,
  StartklarDevice: nativeDevice,
  StartklarPush: nativePush,
});
