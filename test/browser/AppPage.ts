import { createRequire } from 'node:module';
import type { Browser, Page } from '@playwright/test';
import type { Language, User } from '@xinglin/protocol';
import type { MessageKey, MessageValues, Translator } from '../../apps/mobile/lib/i18n/createTranslator';

// To Node, the app's workspace is CommonJS.
const { createTranslator } = createRequire(import.meta.url)('../../apps/mobile/lib/i18n/createTranslator');

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  landscapeTablet: { width: 1180, height: 820 },
};

export interface AppOptions {
  serverUrl: string;
  previewUrl: string;
  usesFakeMedia: boolean;
  language?: Language;
  viewport?: keyof typeof VIEWPORTS;
  /** Starts signed in, with an account from `createAccount`. */
  account?: { token: string; user: User };
  /** The devices that the user allows. */
  permissions?: ('camera' | 'microphone')[];
}

/** Drives one installation of the app. Controls are found by message key, so a test runs in either language. */
export class AppPage {
  readonly uncaughtErrors: Error[] = [];
  readonly translate: Translator;

  private constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.translate = createTranslator(language);
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  static async launch(browser: Browser, options: AppOptions) {
    const {
      serverUrl,
      previewUrl,
      usesFakeMedia,
      account,
      language = 'en',
      viewport = 'phone',
      permissions = ['camera', 'microphone'],
    } = options;
    const session = account && JSON.stringify({ sessionToken: account.token, user: account.user });
    const localStorage = session ? [{ name: 'secure:session', value: session }] : [];
    const context = await browser.newContext({
      locale: language === 'zh' ? 'zh-CN' : 'en-GB',
      timezoneId: 'Asia/Shanghai',
      viewport: VIEWPORTS[viewport],
      reducedMotion: 'reduce',
      permissions: [...permissions, 'clipboard-read', 'clipboard-write'],
      storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    });
    await context.addInitScript((previewSettings) => Object.assign(window, { previewSettings }), {
      serverUrl,
      usesFakeMedia,
      showsFakeMediaNotice: false,
    });
    const app = new AppPage(await context.newPage(), language);
    await app.page.goto(previewUrl);
    return app;
  }

  getButton(key: MessageKey, values?: MessageValues) {
    return this.page.getByRole('button', { name: this.translate(key, values), exact: true });
  }

  getText(key: MessageKey, values?: MessageValues) {
    return this.page.getByText(this.translate(key, values), { exact: true }).filter({ visible: true });
  }

  getField(key: MessageKey) {
    return this.page.getByRole('textbox', { name: this.translate(key), exact: true });
  }

  getSwitch(key: MessageKey) {
    return this.page.getByRole('switch', { name: this.translate(key), exact: true });
  }

  getTab(key: MessageKey) {
    return this.page.getByRole('tab', { name: this.translate(key), exact: true });
  }

  getTile(displayName: string) {
    return this.page.getByRole('figure', { name: displayName, exact: true });
  }

  /** The names on the gallery's current page, in order. */
  listTileNames() {
    return this.page.getByRole('figure').evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  }

  /** Visible only on the In-meeting screen. */
  get toolbar() {
    return this.page.getByRole('toolbar');
  }

  async tapToolbarButton(key: MessageKey) {
    await this.toolbar.getByRole('button', { name: new RegExp(`^${this.translate(key)}`) }).click();
  }

  /** Taps an action of the open dialog or menu. */
  async tapDialogButton(key: MessageKey, values?: MessageValues) {
    await this.page.getByRole('dialog').locator(this.getButton(key, values)).click();
  }

  async submitJoinForm(number: string, name = 'Dr Lin', passcode = '') {
    await this.getButton('join.title').click();
    await this.getField('join.number').fill(number);
    await this.getField('join.name').fill(name);
    await this.getField('join.passcode').fill(passcode);
    await this.getButton('join.submit').click();
  }

  /** Goes from Home through Join and Pre-join. */
  async requestToJoin(meeting: { number: string }, name?: string) {
    await this.submitJoinForm(meeting.number, name);
    await this.getButton('join.enter').click();
  }

  /** Goes from Home into the call. */
  async joinCall(meeting: { number: string }, name?: string) {
    await this.requestToJoin(meeting, name);
    await this.toolbar.waitFor();
  }

  /** Goes from a host's Home into the call of their only meeting. */
  async startCall() {
    await this.getButton('meetings.start').or(this.getButton('meetings.return')).click();
    await this.getButton('join.enter').click();
    await this.toolbar.waitFor();
  }

  async close() {
    await this.page.context().close();
  }
}
