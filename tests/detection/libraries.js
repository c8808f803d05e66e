const { randomUUID } = require('node:crypto');
const { EventEmitter } = require('node:events');

function notifeeNative(phone) {
  return {
    ANDROID_API_LEVEL: 34,
    displayNotification: async (notification) => void phone.shown.set(notification.id, notification),
    createTriggerNotification: async ({ id }, { timestamp }) => void phone.alarms.set(id, timestamp),
    getTriggerNotificationIds: async () => [...phone.alarms.keys()],
    getDisplayedNotifications: async () => [...phone.shown.keys()].map((id) => ({ id })),
    async cancelAllNotificationsWithIds(ids) {
      for (const id of ids) {
        phone.shown.delete(id);
        phone.alarms.delete(id);
      }
    },
    createChannels: async () => undefined,
    setNotificationCategories: async () => undefined,
    getChannel: async () => ({ blocked: false, soundURI: 'alarm', importance: 4 }),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({
      authorizationStatus: phone.denied.has('notifications') ? 0 : 1,
      android: { alarm: 1 },
      ios: { sound: 1 },
    }),
    requestPermission: async () => ({ authorizationStatus: 1, android: { alarm: 1 }, ios: { sound: 1 } }),
  };
}

function reactNative(phone) {
  return {
    Platform: { OS: phone.os, Version: 34 },
    AppState: { currentState: 'background', addEventListener: () => undefined },
    AppRegistry: { registerHeadlessTask: (name, provider) => phone.tasks.set(name, provider) },
    PermissionsAndroid: { check: async () => !phone.denied.has('bluetooth') },
    NativeModules: { NotifeeApiModule: notifeeNative(phone) },
    NativeEventEmitter: EventEmitter,
  };
}

function parkingSignals(phone) {
  return {
    createAlarmChannel: async () => undefined,
    readAlarmLimits: async () => ({ restricted: false, volumeOff: false }),
    watch: async (addresses, motion) => void (phone.watched = { addresses, motion }),
    readEvents: async () => [...phone.queue.values()],
    removeEvent: async (id) => void phone.queue.delete(id),
  };
}

function location(phone) {
  return {
    Accuracy: { Balanced: 3, Highest: 5 },
    getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    getBackgroundPermissionsAsync: async () => ({ granted: !phone.denied.has('location') }),
    hasServicesEnabledAsync: async () => true,
    getLastKnownPositionAsync: async () => phone.held,
    getCurrentPositionAsync() {
      phone.fixRequests += 1;
      // With no signal the real call never settles.
      return new Promise((resolve) => {
        setTimeout(() => {
          const reading = phone.gps();
          if (reading) resolve(reading);
        }, 1000);
      });
    },
    startLocationUpdatesAsync: async (task, options) => void (phone.updates = { task, ...options }),
    hasStartedLocationUpdatesAsync: async () => phone.updates !== null,
    stopLocationUpdatesAsync: async () => void (phone.updates = null),
  };
}

function fileSystem(phone) {
  class File {
    constructor(...parts) {
      this.uri = parts.at(-1);
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    move(target) {
      phone.files.add(target.uri);
    }
    delete() {
      phone.files.delete(this.uri);
    }
  }
  class Directory {
    exists = true;
    create() {}
    list() {
      return [...phone.files].map((path) => ({ name: path.split('/').at(-1) }));
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
}

function imageManipulator() {
  const image = { width: 800, height: 600, release() {}, saveAsync: async () => ({ uri: 'shrunk.jpg' }) };
  const context = { resize: () => context, release() {}, renderAsync: async () => image };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
}

/** Replaces each native library with one that reads and writes `phone`. */
function fakeLibraries(phone) {
  const libraries = {
    'react-native': reactNative(phone),
    'react-native/Libraries/vendor/emitter/EventEmitter': EventEmitter,
    'react-native-ble-plx': {
      State: { PoweredOff: 'PoweredOff', Resetting: 'Resetting' },
      BleManager: class {
        state = async () => phone.radio;
      },
    },
    '@react-native-async-storage/async-storage': {
      getItem: async (key) => phone.storage.get(key) ?? null,
      getAllKeys: async () => [...phone.storage.keys()],
      removeItem: async (key) => void phone.storage.delete(key),
      async setItem(key, text) {
        if (phone.writeMs) await new Promise((resolve) => setTimeout(resolve, phone.writeMs));
        if (phone.storageFull) throw new Error('database or disk is full');
        phone.storage.set(key, text);
      },
    },
    expo: { requireNativeModule: () => parkingSignals(phone) },
    'expo-crypto': { randomUUID },
    'expo-file-system': fileSystem(phone),
    'expo-image-manipulator': imageManipulator(),
    'expo-location': location(phone),
    'expo-network': { addNetworkStateListener: () => undefined },
    'expo-sensors': {
      Pedometer: {
        getPermissionsAsync: async () => ({ granted: !phone.denied.has('activity') }),
        getStepCountAsync: async (from, to) => ({
          steps: phone.steps.filter((at) => at >= from && at <= to).length,
        }),
      },
    },
    'expo-task-manager': { defineTask: (name, task) => phone.tasks.set(name, task) },
  };
  for (const [name, library] of Object.entries(libraries)) jest.doMock(name, () => library);
  // Metro picks the platform's file, and Jest does not.
  jest.doMock('@/device/detector', () => jest.requireActual(`@/device/detector.${phone.os}`));
}

module.exports = { fakeLibraries };
