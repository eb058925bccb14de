import { expect } from '@playwright/test';

import { PORTS } from '../../../dev/environment.js';
import { readMail, readSignInCode } from '../../support/emulator.js';

const SERVER_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

const isServerUrl = (url) => SERVER_PORTS.includes(url.port);

/** Drives one browser tab by what a landlord sees. Screens under the top one never match. */
export class App {
  constructor(page) {
    this.page = page;
    this.onTopScreen = page.locator(':not([aria-hidden="true"] *):visible');
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getText(text) {
    return this.page.getByText(text).and(this.onTopScreen);
  }

  getField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  getFigure(testId) {
    return this.page.getByTestId(testId).and(this.onTopScreen);
  }

  /** Matches the list rows and cards that contain `text`. */
  getRow(text) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  answerDialog(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  goBack() {
    return this.page.getByRole('link', { name: /back$/i }).click();
  }

  /** Types each value into the field with that label. A date is 'YYYY-MM-DD'. */
  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Opens the picker labelled `label` and chooses `option`. */
  async selectOption(label, option) {
    await this.getButton(new RegExp(`^${label}: `)).click();
    await this.page
      .getByRole('dialog')
      .getByRole('radio')
      .filter({ has: this.page.getByText(option, { exact: true }) })
      .click();
  }

  /** `files` is a list of paths or of `{ name, mimeType, buffer }`. */
  async chooseFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Taps a button that shares a file, which Chromium downloads. Returns `{ name, path }`. */
  async downloadFile(buttonName) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), path: await download.path() };
  }

  async signIn(email, path = '/') {
    const earlierCodeCount = (await readMail(email)).length;
    await this.page.goto(path);
    await this.fillFields({ 'E-mail': email });
    await this.tapButton('Send code');
    await this.fillFields({
      Code: await readSignInCode(email, { minCount: earlierCodeCount + 1 }),
    });
    await this.tapButton('Sign in');
    await expect(this.getField('Code')).toBeHidden();
    await expect(this.getText('Loading your books')).toBeHidden({ timeout: 90_000 });
  }

  /** Airplane mode. */
  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Cuts off Firebase only, so that the app's own files still load after a reload. */
  setServerReachable(isReachable) {
    const context = this.page.context();
    return isReachable
      ? context.unroute(isServerUrl)
      : context.route(isServerUrl, (route) => route.abort());
  }
}
