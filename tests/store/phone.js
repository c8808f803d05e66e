const { Buffer } = require('node:buffer');
const valibot = require('valibot');
const zustand = require('zustand');

const ROW_BYTES = 2 * 1024 * 1024;
const START = Date.parse('2026-03-02T09:00:00.000Z');
const DAY = 24 * 60 * 60 * 1000;
const idle = async () => undefined;
const bytes = (text = '') => Buffer.byteLength(text);

/** Storage and files that outlive the app, with Android's limits. Keys leave out the app's prefix. */
class Phone {
  files = new Set();
  unreadable = new Set();
  capacity = 100 * 1024 * 1024;
  writes = 0;
  ids = 0;
  now = START;
  /** `{ at, kind }`: write number `at` is refused ('fail'), or the app dies ('kill-before', 'kill-after'). */
  fault = null;
  onPhotoDeleted = () => undefined;

  constructor(values = {}) {
    this.values = new Map(
      Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
  }

  json = (name) => JSON.parse(this.values.get(name));
  names = (folder) => [...this.values.keys()].filter((name) => name.startsWith(folder));
  used = () => [...this.values.values()].reduce((sum, text) => sum + bytes(text), 0);

  failNext(kind, skipped = 0) {
    this.fault = { at: this.writes + skipped, kind };
  }

  /** Ends the running app, if any, and starts a new one with nothing in memory. */
  launch() {
    if (this.process) this.process.dead = true;
    this.process = { dead: false };
    return loadApp(this, this.process);
  }

  async open() {
    const app = this.launch();
    await app.loadData();
    return app;
  }
}

function whileAlive(process, calls) {
  const guard =
    (call) =>
    async (...args) => {
      if (process.dead) throw new Error('The app has been killed');
      return call(...args);
    };
  return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, guard(call)]));
}

function fakeStorage(phone, process) {
  const nameOf = (key) => /^parked-car\/(.+)$/.exec(key)[1];
  function write(apply) {
    const kind = phone.fault?.at === phone.writes ? phone.fault.kind : null;
    phone.writes++;
    if (kind === null || kind === 'kill-after') apply();
    if (kind === null) return;
    process.dead = kind !== 'fail';
    throw new Error('disk I/O error');
  }
  return whileAlive(process, {
    getAllKeys: () => [...phone.values.keys()].map((name) => `parked-car/${name}`),
    getItem(key) {
      const text = phone.values.get(nameOf(key));
      if (phone.unreadable.has(nameOf(key))) throw new Error('disk I/O error');
      if (bytes(text) > ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return text ?? null;
    },
    setItem: (key, text) =>
      write(() => {
        if (phone.used() - bytes(phone.values.get(nameOf(key))) + bytes(text) > phone.capacity)
          throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        phone.values.set(nameOf(key), text);
      }),
    removeItem: (key) => write(() => phone.values.delete(nameOf(key))),
  });
}

function loadApp(phone, process) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  const modules = {
    // These hold no state, and loading them again is most of the cost of a restart.
    valibot,
    zustand,
    '@react-native-async-storage/async-storage': fakeStorage(phone, process),
    '@/device/ids': { newId: () => `00000000-0000-4000-8000-${String(++phone.ids).padStart(12, '0')}` },
    '@/device/shrink-photo': { shrinkPhoto: async (uri) => uri },
    '@/device/photo-files': whileAlive(process, {
      keepPhoto: (_uri, path) => phone.files.add(path),
      listPhotos: () => [...phone.files],
      deletePhoto(path) {
        phone.onPhotoDeleted(path);
        phone.files.delete(path);
      },
    }),
    '@/device/alarm-access': { requestNotifications: idle },
    '@/device/detection-access': {},
    '@/device/detector': {},
    '@/store/position': { usePosition: { subscribe: idle } },
    '@/store/followers/addresses': { fillAddresses: idle },
    '@/store/followers/alarms': { syncAlarms: idle, rearmAlarms: idle },
    '@/store/followers/detection': { syncDetection: idle },
    '@/store/followers/walks': { syncWalks: idle },
  };
  for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);

  const app = {
    ...require('@/store/change'),
    ...require('@/store/state'),
    ...require('@/store/car-actions'),
    ...require('@/store/spot-actions'),
    ...require('@/store/timer-actions'),
    ...require('@/store/settings-actions'),
    ...require('@/store/followers'),
    ...require('@/store/followers/photos'),
    /** Waits for the followers. The fakes use only promises, so one turn of the event loop is enough. */
    settle: () => new Promise(setImmediate),
    async park(carId, lat = 48.1) {
      phone.now += 60_000;
      const { after } = await app.saveSpot({ carId, place: { lat, lng: 11.5, accuracyM: 8 }, source: 'tap' });
      return after.spots.at(-1);
    },
  };
  app.startFollowers();
  return app;
}

const car = (id) => ({
  id,
  name: `Car ${id}`,
  color: '#5e6ad2',
  autoMode: 'off',
  btDeviceAddress: null,
  btDeviceName: null,
  createdAt: new Date(START - DAY).toISOString(),
});

function spot(id, daysAgo = 1, fields = {}) {
  const at = new Date(START - daysAgo * DAY).toISOString();
  return {
    id,
    carId: 'a',
    lat: 48.1,
    lng: 11.5,
    accuracyM: 8,
    source: 'tap',
    status: 'picked_up',
    address: null,
    note: '',
    photoPath: null,
    savedAt: at,
    pickedUpAt: at,
    ...fields,
  };
}

/** Picked-up spots, oldest first. */
const history = (count, fields = () => ({})) =>
  Array.from({ length: count }, (_, index) => spot(`s${index}`, (count - index) / 10, fields(index)));

module.exports = {
  ACTIVE: { status: 'active', pickedUpAt: null },
  FAULTS: ['fail', 'kill-before', 'kill-after'],
  bytes,
  car,
  history,
  ids: (records) => records.map(({ id }) => id).sort(),
  newPhone: (values) => new Phone({ format: 1, cars: [car('a'), car('b')], ...values }),
  Phone,
  spot,
};
