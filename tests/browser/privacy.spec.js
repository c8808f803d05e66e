const { expect, test } = require('./driver');
const { HERE } = require('./records');

test('no request leaves the origin, and no place or note is logged', async ({ driver, context, baseURL }) => {
  const requests = [];
  const logs = [];
  context.on('request', (request) => requests.push(request.url()));
  context.on('console', (message) => logs.push(message.text()));
  await driver.open();
  await driver.parkAt(HERE);
  await driver.tap('30 min', 'Switch to satellite map');
  await driver.openSpot();
  await driver.tap('Edit note');
  await driver.field('Note').fill('Pillar Q17');
  await driver.tap('Save note', 'Add photo', 'Take photo', 'Use photo', 'Navigate');
  await expect(driver.heading('Navigate')).toBeVisible();
  await expect(driver.text('Pillar Q17')).toBeVisible();
  await driver.tap('Back', 'Back');
  await driver.openMenu('History');
  await expect(driver.testId('history-row')).toHaveCount(1);

  const origins = requests.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
  expect(logs.filter((line) => /52\.52|13\.40|Q17/.test(line))).toEqual([]);
});
