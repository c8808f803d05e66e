const { HOME, phone } = require('./phone');

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

const car = (fields) => ({
  id: 'hatch',
  name: 'Blue hatch',
  color: '#2f7df6',
  autoMode: 'off',
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});

const van = (fields) => car({ id: 'van', name: 'Red van', color: '#ef3b3b', ...fields });

const spot = (fields) => ({
  id: 'spot',
  carId: 'hatch',
  ...HOME,
  accuracyM: 10,
  source: 'tap',
  status: 'active',
  savedAt: minutesAgo(30),
  ...fields,
});

/** Leaves on the phone what an earlier use of the app would have. */
function seed(collections) {
  for (const [name, value] of Object.entries({ format: 1, cars: [car()], ...collections })) {
    phone.storage.set(`parked-car/${name}`, JSON.stringify(value));
  }
}

const stored = (name) => JSON.parse(phone.storage.get(`parked-car/${name}`) ?? '[]');

module.exports = { car, minutesAgo, seed, spot, stored, van };
