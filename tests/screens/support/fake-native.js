const { listen, phone } = require('./phone');

const settings = async () => ({
  authorizationStatus: phone.permissions.notifications ? 1 : 0,
  android: { alarm: phone.hasExactAlarms ? 1 : 0 },
});

const notifee = {
  addListener() {},
  removeListeners() {},
  createChannels: async () => undefined,
  getChannel: async (id) => ({ id, blocked: false, importance: 4, soundURI: 'content://alarm' }),
  getNotificationSettings: settings,
  requestPermission: settings,
  getInitialNotification: async () => null,
  createTriggerNotification: async (notification, trigger) =>
    void phone.triggers.set(notification.id, trigger),
  displayNotification: async (notification) => void phone.shown.set(notification.id, notification),
  getTriggerNotificationIds: async () => [...phone.triggers.keys()],
  getDisplayedNotifications: async () => [...phone.shown.keys()].map((id) => ({ id })),
  async cancelAllNotificationsWithIds(ids) {
    for (const id of ids) {
      phone.triggers.delete(id);
      phone.shown.delete(id);
    }
  },
  openAlarmPermissionSettings: async () => void phone.opened.push('exact alarms'),
};

const parkingSignals = {
  createAlarmChannel: async () => undefined,
  readAlarmLimits: async () => ({ restricted: false, volumeOff: false }),
  getBondedDevices: async () => [...phone.bonded],
  watch: async (addresses, motion) => void (phone.watched = { addresses, motion }),
  readEvents: async () => [],
};

/** Connects a freshly loaded React Native to the fake phone. */
module.exports = function installNative() {
  const { AppState, Linking, NativeModules, PermissionsAndroid, Platform, Share } = require('react-native');
  NativeModules.NotifeeApiModule = notifee;
  globalThis.expo.modules.ParkingSignals = parkingSignals;
  Object.defineProperty(Platform, 'Version', { value: 35 });
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    type === 'change' ? listen('appState', listener) : { remove() {} };
  Linking.openSettings = async () => void phone.opened.push('app settings');
  Linking.sendIntent = async (intent) => void phone.opened.push(intent);
  PermissionsAndroid.check = async () => phone.permissions.nearby;
  PermissionsAndroid.request = async () => (phone.permissions.nearby ? 'granted' : 'denied');
  Share.share = async ({ message }) => void phone.shared.push(message);
};
