import {expect, type Locator, type Page} from '@playwright/test';
import type {SwitchName} from '../../../dev/preview/phoneState';
import {drawPortrait} from '../../../dev/seeding/pictures';
import type {TestServer} from '../../support/testServer';
import {
  expectAccessible,
  expectMinimumTargetSize,
  saveScreenshots,
  SCREENSHOT_DIRECTORY,
} from './audit';

type Name = string | RegExp;

/** Drives the preview. Strings match whole names; covered screens are ignored. */
export class Phone {
  readonly frame: Locator;

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    this.frame = page.locator('#phone');
  }

  getText(text: Name) {
    return this.frame
      .getByText(text, {exact: true})
      .and(this.frame.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.frame.getByRole(role, {name, exact: true});
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getField(label: Name) {
    return this.getByRole('textbox', label);
  }

  /** The last link, shared text or copied text that the app handed to the system. */
  getLastHandOff() {
    return this.page.getByLabel('Last hand-off');
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  chooseOption(name: Name) {
    return this.getByRole('radio', name).click();
  }

  confirmDialog(name: Name) {
    return this.getByRole('alertdialog')
      .getByRole('button', {name, exact: true})
      .click();
  }

  openTab(name: string) {
    return this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  openTile(title: string) {
    return this.getByRole('button')
      .filter({has: this.page.getByText(title, {exact: true})})
      .click();
  }

  setSwitch(name: SwitchName, option: string) {
    return this.page
      .locator('#panel')
      .getByLabel(name, {exact: true})
      .selectOption(option);
  }

  async enterCode({phone}: {phone: string}) {
    await this.getField('Mobile number').fill(phone);
    await this.pressButton('Send code');
    await expect(this.getField('Six-digit code')).toBeVisible();
    await this.getField('Six-digit code').fill(
      this.server.getLatestCode(phone),
    );
  }

  async signIn(user: {phone: string; name: string}) {
    await this.enterCode(user);
    await expect(this.getText(`Hello, ${user.name}`)).toBeVisible();
  }

  /** Call with the camera-or-library sheet open. */
  async chooseLibraryPhotos(photoCount = 1) {
    const file = {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawPortrait(),
    };
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose from library');
    await (await chooser).setFiles(Array(photoCount).fill(file));
  }

  /** Checks target sizes and runs axe in both themes. With SCREENSHOT_DIRECTORY set, also saves pictures in both languages. */
  async auditScreen(name: string) {
    await expectMinimumTargetSize(this.frame, name);
    await expectAccessible(this.page, '#phone', name);
    if (SCREENSHOT_DIRECTORY) {
      for (const language of ['zh', 'en']) {
        await this.setSwitch('Phone language', language);
        await saveScreenshots(this.page, '#phone', `${name}.${language}`);
      }
    }
  }
}
