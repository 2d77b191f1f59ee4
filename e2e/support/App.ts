import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Scenario } from '../../dev/scenarios/applyScenario';

type Role = Parameters<Page['getByRole']>[0];

export interface OpenOptions {
  scenario?: Scenario;
  path?: string;
  now?: string;
}

/** Matches the label of a row or card, which joins its title and details with commas. */
export function matchTitle(title: string) {
  return new RegExp(`^${title}, `);
}

/** Drives the dev entry point as a user would. `window.rundum` controls the fakes. */
export class App {
  constructor(readonly page: Page) {}

  async openScenario({
    scenario = 'onboarded',
    path = '/',
    now = '2027-01-22T14:00:00',
  }: OpenOptions = {}) {
    const query = new URLSearchParams({ scenario, now, api: API_URL });
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    await this.waitForStart();
  }

  async restartApp(path = '/') {
    await this.page.evaluate(() => window.rundum.databases.flushWrites());
    await this.page.goto(path);
    await this.waitForStart();
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Skips text on screens and sheets that are covered. */
  getText(text: string | RegExp) {
    const uncovered = this.page.locator('main :not([aria-hidden="true"], [aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(uncovered).filter({ visible: true });
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async typeText(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async setTime(isoTime: string) {
    await this.page.evaluate((time) => window.rundum.clock.setTime(Date.parse(time)), isoTime);
  }

  private async waitForStart() {
    await this.page.getByRole('main').getByRole('heading').first().waitFor({ timeout: 120_000 });
  }
}
