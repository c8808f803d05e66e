const { test: base, expect } = require('@playwright/test');

const { CAR, HERE } = require('./records');

/** What a driver does with the app, in the words on its screens. */
class Driver {
  constructor(page) {
    this.page = page;
  }

  /** Opens the app on stored records. They are written once, so a reload is a restart. */
  async open({ cars = [CAR], spots = [] } = {}) {
    await this.moveTo(HERE);
    await this.page.addInitScript(
      (values) => {
        if (localStorage.length > 0 || values.cars.length === 0) return;
        for (const [key, value] of Object.entries(values))
          localStorage.setItem(`parked-car/${key}`, JSON.stringify(value));
      },
      { format: 1, cars, spots },
    );
    await this.page.goto('/');
    await expect(this.button(cars.length > 0 ? 'Menu' : 'Continue')).toBeVisible();
  }

  moveTo({ lat, lng }, accuracy = 10) {
    return this.page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
  }

  /** An open sheet or dialog comes last, and its button is the one in reach. */
  button(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Screens lower in the stack stay in the page, hidden. */
  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  testId(id) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Chromium's mocked position goes stale, so it is set again before each save. */
  async parkAt(place, accuracy) {
    await this.moveTo(place, accuracy);
    await this.tap('Save parking spot');
  }

  openSpot() {
    return this.tap(`${CAR.name} parking spot`);
  }

  async openMenu(entry) {
    await this.tap('Menu');
    await this.page.getByRole('dialog').getByRole('button', { name: entry }).click();
  }
}

const test = base.extend({
  driver: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(new Driver(page));
    expect(crashes).toEqual([]);
  },
});

module.exports = { expect, test };
