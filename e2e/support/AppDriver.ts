import type { Page } from '@playwright/test';
import { type Account, getSeedAccount } from './api';
import { SERVER_URL } from './environment';

type Name = string | RegExp;

function overrideNetworkState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('networkState') !== 'offline',
  });
}

function setNetworkState(state: string) {
  sessionStorage.setItem('networkState', state);
  (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
    new Event('change'),
  );
}

/** Operates the app as a user does. Locators skip the hidden screens lower in the stack. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async openAs({ token, userId, businessId }: Account, path = '/') {
    // Any static file of the preview gives access to its storage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (session) => localStorage.setItem('skiffbook.session', session),
      JSON.stringify({ token, userId, businessId }),
    );
    await this.page.goto(path);
  }

  async openAsSeedOwner(path = '/') {
    await this.openAs(await getSeedAccount('sam'), path);
  }

  findText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  findControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  findButton(name: Name) {
    return this.findControl('button', name);
  }

  findField(label: Name) {
    return this.findControl('textbox', label);
  }

  pressButton(name: Name) {
    return this.findButton(name).click();
  }

  answerDialog(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  selectOption(name: Name) {
    return this.findControl('radio', name).click();
  }

  toggleSwitch(name: Name) {
    return this.findControl('switch', name).click();
  }

  openTab(name: string) {
    return this.findControl('tab', new RegExp(`^${name}`)).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.findField(label).fill(value);
  }

  /** Answers the open date or time picker. */
  async pickDateTime(value: string) {
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.pressButton('Done');
  }

  /** Selects a day in a date strip or month grid. */
  selectDate(date: string) {
    const name = new Date(date).toLocaleDateString('en-US', {
      timeZone: 'UTC',
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    });
    return this.selectOption(new RegExp(`^${name}\\b`));
  }

  /** Makes the API routes that match `glob`, such as `trips*`, answer with a 500. */
  failRequests(glob: string) {
    return this.page.route(`**/api/v1/${glob}`, (route) =>
      route.fulfill({ status: 500, json: {} }),
    );
  }

  /** Resolves when the calendar is stored for a year ahead. */
  async waitForOfflineData() {
    await this.page.waitForFunction(
      () => Object.keys(localStorage).filter((key) => key.includes('["calendar"')).length >= 14,
    );
  }

  /** Cuts the app off from the server, also across a restart. The preview's own files still load. */
  async goOffline() {
    await this.page.addInitScript(overrideNetworkState);
    await this.page.evaluate(overrideNetworkState);
    await this.page.evaluate(setNetworkState, 'offline');
    await this.page.route(`${SERVER_URL}/**`, (route) => route.abort());
  }

  async goOnline() {
    await this.page.unroute(`${SERVER_URL}/**`);
    await this.page.evaluate(setNetworkState, 'online');
  }

  /** Makes the API routes that match `glob` never answer. */
  stallRequests(glob: string) {
    return this.page.route(`**/api/v1/${glob}`, () => undefined);
  }
}
