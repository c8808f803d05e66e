const { EventEmitter } = require('node:events');

const { phoneDate, SECOND } = require('./clock');

const BACKGROUND_TIME = 25 * SECOND;

class Emitter extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

/** One run of the app's JavaScript, from launch to kill. */
class AppProcess {
  bridge = new Emitter();
  tasks = new Map();
  timers = new Set();
  foreground = false;
  awakeUntil = 0;

  constructor(phone) {
    this.phone = phone;
    const modules = this.modules();
    const bundle = { exports: {} };
    phone.bundle(
      bundle,
      (name) => modules[name] ?? {},
      phoneDate(phone),
      (run, ms) => this.startTimer(run, ms),
      (timer) => this.timers.delete(timer),
    );
    this.app = bundle.exports;
    this.app.registerBackgroundHandlers();
  }

  // Both systems suspend an app's timers soon after it leaves the screen.
  startTimer(run, ms) {
    const { clock } = this.phone;
    const timer = { run };
    this.timers.add(timer);
    clock.at(clock.now + ms, () => {
      timer.isDue = true;
      if (this.foreground || clock.now <= this.awakeUntil) this.runTimer(timer);
    });
    return timer;
  }

  runTimer(timer) {
    if (timer.isDue && this.timers.delete(timer)) timer.run();
  }

  wake() {
    this.awakeUntil = this.phone.clock.now + BACKGROUND_TIME;
    for (const timer of [...this.timers]) this.runTimer(timer);
  }

  setForeground(foreground) {
    this.foreground = foreground;
    this.bridge.emit('change', foreground ? 'active' : 'background');
    if (foreground) this.wake();
    if (foreground && !this.hasScreen) void this.app.startUp();
    this.hasScreen ||= foreground;
  }

  modules() {
    const { phone, bridge, tasks } = this;
    const isForeground = () => this.foreground;
    return {
      'react-native': {
        Platform: { OS: phone.os, Version: phone.os === 'android' ? 35 : '18.0' },
        NativeModules: { NotifeeApiModule: phone.notifee },
        NativeEventEmitter: function () {
          return bridge;
        },
        AppRegistry: { registerHeadlessTask: (name, provider) => tasks.set(name, provider) },
        AppState: {
          get currentState() {
            return isForeground() ? 'active' : 'background';
          },
          addEventListener: (name, listener) => bridge.addListener(name, listener),
        },
      },
      'react-native/Libraries/vendor/emitter/EventEmitter': { __esModule: true, default: Emitter },
      '@react-native-async-storage/async-storage': {
        getItem: async (key) => phone.storage.get(key) ?? null,
        setItem: async (key, text) => void phone.storage.set(key, text),
        removeItem: async (key) => void phone.storage.delete(key),
        getAllKeys: async () => [...phone.storage.keys()],
      },
      expo: { requireNativeModule: () => phone.parkingSignals },
      'expo-crypto': { randomUUID: () => `id-${++phone.idCount}` },
      'expo-file-system': { Paths: {}, Directory: class {} },
      'expo-location': {
        Accuracy: {},
        getForegroundPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
        hasServicesEnabledAsync: async () => true,
        hasStartedLocationUpdatesAsync: async () => false,
        reverseGeocodeAsync: async () => [],
      },
      'expo-network': { addNetworkStateListener() {} },
      'expo-task-manager': { defineTask() {} },
    };
  }
}

module.exports = { AppProcess };
