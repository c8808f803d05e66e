const { randomUUID } = require('node:crypto');

const { listen, phone, reading } = require('./phone');

const answer = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });

const asyncStorage = () => ({
  getItem: async (key) => phone.storage.get(key) ?? null,
  getAllKeys: async () => [...phone.storage.keys()],
  removeItem: async (key) => void phone.storage.delete(key),
  async setItem(key, text) {
    if (phone.writeError) throw new Error(phone.writeError);
    phone.storage.set(key, text);
  },
});

function location() {
  const foreground = async () => ({
    granted: phone.permissions.location === 'granted',
    status: phone.permissions.location,
    android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' },
  });
  const background = async () => answer(phone.permissions.background);
  return {
    Accuracy: { Balanced: 3, Highest: 5 },
    getForegroundPermissionsAsync: foreground,
    requestForegroundPermissionsAsync() {
      if (phone.permissions.location === 'undetermined') phone.permissions.location = 'granted';
      return foreground();
    },
    getBackgroundPermissionsAsync: background,
    requestBackgroundPermissionsAsync: background,
    hasServicesEnabledAsync: async () => phone.hasLocationServices,
    getLastKnownPositionAsync: async () => (phone.permissions.location === 'granted' ? reading() : null),
    // A phone that holds only an old fix has no signal, and then this call hangs.
    getCurrentPositionAsync: () => new Promise((resolve) => phone.position.ageMs === 0 && resolve(reading())),
    async watchPositionAsync(_options, listener) {
      void Promise.resolve(reading()).then(listener);
      return listen('position', listener);
    },
    watchHeadingAsync: async (listener) => listen('heading', listener),
    reverseGeocodeAsync: (point) => phone.geocode(point),
  };
}

function fileSystem() {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class File extends Entry {
    get exists() {
      return phone.files.has(this.uri);
    }
    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('No such file');
    }
    async move(target) {
      this.delete();
      phone.files.add(target.uri);
    }
  }
  class Directory extends Entry {
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list() {
      return [...phone.files].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
  }
  return { Directory, File, Paths: { document: 'file:///documents' } };
}

function cachePicture() {
  const uri = `file:///cache/${++phone.shots}.jpg`;
  phone.files.add(uri);
  return { uri };
}

function imageManipulator() {
  const image = { width: 1200, height: 900, saveAsync: async () => cachePicture() };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
}

function camera() {
  const { useEffect, useImperativeHandle } = require('react');
  const permission = async () => answer(phone.permissions.camera);
  return {
    Camera: { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: permission },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => cachePicture() }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      return null;
    },
  };
}

function maps() {
  const { createElement } = require('react');
  const { View } = require('react-native');
  const view = (testID) =>
    function NativeView(props) {
      return createElement(View, { testID, ...props });
    };
  return {
    __esModule: true,
    default: view('native-map'),
    Marker: view('native-marker'),
    Polyline: view('native-route'),
    PROVIDER_GOOGLE: 'google',
  };
}

function sensors() {
  const permission = async () => answer(phone.permissions.activity);
  return { Pedometer: { getPermissionsAsync: permission, requestPermissionsAsync: permission } };
}

const ble = () => ({
  State: { PoweredOff: 'PoweredOff', Resetting: 'Resetting' },
  BleManager: class {
    state = async () => phone.radio;
  },
});

/** Factories by module name. They run again at each launch. */
module.exports = {
  '@react-native-async-storage/async-storage': asyncStorage,
  '@react-native-community/datetimepicker': () => ({ __esModule: true, default: () => null }),
  'expo-camera': camera,
  'expo-constants': () => ({ expoConfig: { version: '1.0.0', extra: { hasMapsKey: phone.hasMapsKey } } }),
  'expo-crypto': () => ({ randomUUID }),
  'expo-file-system': fileSystem,
  'expo-font': () => ({ useFonts: () => [true, null] }),
  'expo-image': () => ({ Image: require('react-native').Image }),
  'expo-image-manipulator': imageManipulator,
  'expo-location': location,
  'expo-network': () => ({ addNetworkStateListener: (listener) => listen('network', listener) }),
  'expo-sensors': sensors,
  'expo-splash-screen': () => ({ hide() {}, preventAutoHideAsync: async () => true }),
  'expo-system-ui': () => ({ setBackgroundColorAsync: async () => undefined }),
  'react-native-ble-plx': ble,
  'react-native-maps': maps,
  'react-native-safe-area-context': () => require('react-native-safe-area-context/jest/mock').default,
};
