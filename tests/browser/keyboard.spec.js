const { expect, test } = require('./driver');
const { HERE } = require('./records');

const MOST_TAB_STOPS = 40;

async function tabTo(target) {
  await expect(target).toBeVisible();
  for (let stop = 0; stop < MOST_TAB_STOPS; stop++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function enter(field, text) {
  await tabTo(field);
  await field.page().keyboard.press('ControlOrMeta+A');
  await field.page().keyboard.type(text);
}

test('a spot is saved and a timer set with the keyboard alone', async ({ driver, page }) => {
  await driver.open();
  await tabTo(driver.button('Save parking spot'));
  await driver.moveTo(HERE);
  await page.keyboard.press('Enter');
  await tabTo(driver.button('Set timer'));
  await page.keyboard.press('Enter');
  await enter(driver.field('Hours'), '3');
  await enter(driver.field('Minutes'), '45');
  await tabTo(driver.button('Start timer'));
  await page.keyboard.press('Enter');
  await expect(driver.testId('timer-clock')).toContainText(/3:4[45]:/);
});

test('Escape closes a sheet and returns the focus to its button', async ({ driver, page }) => {
  await driver.open();
  await tabTo(driver.button('Menu'));
  await page.keyboard.press('Enter');
  await tabTo(driver.button('Close'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(driver.button('Menu')).toBeFocused();
});
