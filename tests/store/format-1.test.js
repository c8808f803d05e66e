// The fixture stands for data already on drivers' phones, so it is never written again.
const fixture = require('../fixtures/format-1.json');
const { ids, Phone } = require('./phone');

test('storage written in format 1 opens whole, with nothing rewritten', async () => {
  const stored = Object.entries(fixture).map(([key, value]) => [key.replace('parked-car/', ''), value]);
  const phone = new Phone(Object.fromEntries(stored));
  phone.now = Date.parse(phone.json('timers')[0].startedAt);
  const app = await phone.open();

  const data = app.currentData();
  for (const name of ['cars', 'spots', 'timers', 'settings'])
    expect(data[name]).toMatchObject(phone.json(name));
  expect(data.cars.map(({ name }) => name)).toEqual(['Golf', '小货车']);
  const parked = data.spots.find(({ note }) => note === 'Level 3, bay 12');
  expect(parked).toMatchObject({ status: 'active', photoPath: expect.stringMatching(/^photos\//) });
  expect(data.timers).toMatchObject([{ spotId: parked.id, state: 'scheduled', leadMin: 15 }]);
  expect(data.settings.units).toBe('imperial');

  const all = await app.loadAllSpots();
  expect(new Set(ids(all)).size).toBe(104);
  expect(all).toMatchObject([...phone.json('archive/0'), ...phone.json('spots')]);
  expect(phone.writes).toBe(0);
});
