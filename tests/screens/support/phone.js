const HOME = { lat: 52.52, lng: 13.405 };
const METRES_PER_DEGREE = 111_195;

/** Everything that outlives the app's process. Tests set it up and read it back. */
const phone = {};

function resetPhone() {
  Object.assign(phone, {
    storage: new Map(),
    writeError: null,
    files: new Set(),
    shots: 0,
    hasMapsKey: false,
    position: { ...HOME, accuracy: 10, ageMs: 0 },
    permissions: {
      location: 'granted',
      background: true,
      activity: true,
      camera: true,
      nearby: true,
      notifications: true,
    },
    isPrecise: true,
    hasLocationServices: true,
    hasExactAlarms: true,
    geocode: () => Promise.reject(new Error('offline')),
    radio: 'PoweredOn',
    bonded: [],
    watched: null,
    triggers: new Map(),
    shown: new Map(),
    shared: [],
    opened: [],
  });
  dropListeners();
}

/** The phone forgets an app's listeners when its process ends. */
function dropListeners() {
  phone.listeners = { position: new Set(), heading: new Set(), network: new Set(), appState: new Set() };
}

function listen(kind, listener) {
  const listeners = phone.listeners[kind];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const emit = (kind, event) => [...phone.listeners[kind]].forEach((listener) => listener(event));

function reading() {
  const { lat, lng, accuracy, ageMs } = phone.position;
  return { coords: { latitude: lat, longitude: lng, accuracy, speed: 0 }, timestamp: Date.now() - ageMs };
}

const fromHome = (northM, eastM = 0) => ({
  lat: HOME.lat + northM / METRES_PER_DEGREE,
  lng: HOME.lng + eastM / METRES_PER_DEGREE / Math.cos((HOME.lat * Math.PI) / 180),
});

module.exports = { HOME, dropListeners, emit, fromHome, listen, phone, reading, resetPhone };
