/// <reference types="jest" />
import { mkdirSync } from 'node:fs';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import type { Language } from '../../domain/common/language';
import { packagePath } from '../../server/platform/paths';
import { httpClient, type HttpMember, signInOverHttp, watchForCode } from '../support/httpClient';
import { RunningProgram, scratchFolder } from '../support/program';
import { withDemoSnapshot } from '../support/snapshots';
import { launchChromium } from './launchChromium';

export const DEMO_MALL = 'griya-nusa';
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

const WAIT_MS = 30_000;
const OUTPUT = packagePath('tests/browser/output');

export interface Visit extends BrowserContextOptions {
  /** Starts signed in as this member. */
  as?: HttpMember;
  /** Null starts at the mall picker. */
  mallId?: string | null;
  language?: Language;
  themeMode?: 'light' | 'dark';
  /** A JPEG named `.mjpeg`, which Chromium plays as its camera. */
  cameraFile?: string;
}

/** The built server, with the real reader, and Chromium to visit it with. */
export class Site {
  server!: RunningProgram;
  guest!: ReturnType<typeof httpClient>;
  private readonly browsers = new Map<string | undefined, Promise<Browser>>();
  private contexts: BrowserContext[] = [];
  private faults: string[] = [];
  private registered = 0;

  async start(command = ['stand-in'], program?: string, settings: Record<string, string> = {}): Promise<this> {
    this.server = await RunningProgram.start(command, settings, program);
    this.guest = httpClient(this.server.url);
    return this;
  }

  signIn(email: string): Promise<HttpMember> {
    return signInOverHttp(this.server, email);
  }

  /** A member with no points, who is past the first profile form. */
  async newMember(name = 'Test Member'): Promise<HttpMember> {
    const member = await this.signIn(`shopper${++this.registered}@example.org`);
    await member.patch('/me', { name });
    return member;
  }

  /** Fills in the sign-in page, which the app has opened, with the right code unless given another. */
  async passSignInPage(page: Page, address: string, code?: string): Promise<void> {
    const nextCode = watchForCode(this.server, address);
    await page.locator('input[name=address]').fill(address);
    await page.keyboard.press('Enter');
    await page.locator('input[name=code]').fill(code ?? (await nextCode()));
    await page.keyboard.press('Enter');
  }

  private browserWith(cameraFile: string | undefined): Promise<Browser> {
    const browser = this.browsers.get(cameraFile) ?? launchChromium(cameraFile);
    this.browsers.set(cameraFile, browser);
    return browser;
  }

  /** Opens a path on a fresh phone. */
  async open(
    path: string,
    { as, mallId = DEMO_MALL, language = 'en', themeMode = 'light', cameraFile, ...options }: Visit = {}
  ): Promise<Page> {
    const origin = options.baseURL ?? this.server.url;
    const stored = {
      preferences: { mallId, language, themeMode },
      ...(as && { session: { token: as.token, memberId: as.id, expiredMemberId: null } }),
    };
    const browser = await this.browserWith(cameraFile);
    const context = await browser.newContext({
      baseURL: origin,
      viewport: PHONE,
      colorScheme: themeMode,
      // It would download the whole app for every test.
      serviceWorkers: 'block',
      ...options,
    });
    this.contexts.push(context);
    context.setDefaultTimeout(WAIT_MS);
    context.on('weberror', failure => this.faults.push(`Uncaught: ${failure.error().message}`));
    context.on('request', request => {
      if (/^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== origin)
        this.faults.push(`Left our origin: ${request.url()}`);
    });
    // The content security policy stops most requests to other origins before they are made.
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) this.faults.push(message.text());
    });
    const page = await context.newPage();
    // Playwright's `storageState` would start a renderer of its own for this.
    await page.goto('/health');
    await page.evaluate(all => Object.entries(all).forEach(([name, value]) => localStorage.setItem(name, JSON.stringify(value))), stored);
    await page.goto(path);
    return page;
  }

  /** Closes every page, and returns what went wrong on them. */
  async closePages(): Promise<string[]> {
    const { contexts, faults } = this;
    this.contexts = [];
    // A route that is still fetching when its page closes would otherwise fail the test.
    await Promise.all(contexts.flatMap(context => context.pages()).map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map(context => context.close()));
    this.faults = [];
    return faults;
  }

  async stop(): Promise<void> {
    await Promise.all([...[...this.browsers.values()].map(async browser => (await browser).close()), this.server.stop()]);
  }
}

/** One demo for a test file. A test fails on an uncaught error, and on any request that leaves our own origin. */
export function setUpSite({ isStandIn = false, program }: { isStandIn?: boolean; program?: string } = {}): Site {
  const site = new Site();
  let data: ReturnType<typeof scratchFolder>;
  jest.setTimeout(180_000);
  beforeAll(() => {
    data = scratchFolder();
    return site.start(isStandIn ? ['stand-in'] : ['serve', '--demo', '--data', withDemoSnapshot(data.path)], program);
  });
  afterEach(async () => expect(await site.closePages()).toEqual([]));
  afterAll(() => site.stop().finally(data.remove));
  return site;
}

/** Screens that lie under the current one stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

/** Fails, with what the screen says instead, unless the text appears. */
export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await shownText(page, text)
    .waitFor()
    .catch(async () => {
      throw new Error(`Expected to see ${String(text)}, but the screen says:\n${await page.locator('body').innerText()}`);
    });
}

export const tap = (page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
  page.getByRole(role, { name }).filter({ visible: true }).first().click();

/** The next such request reaches the server, and its answer never comes back. */
export const loseNextAnswer = (page: Page, url: string | RegExp) =>
  page.route(url, route => route.fetch().then(() => route.abort()), { times: 1 });

/** As `loseNextAnswer`, and the app can't ask what became of it until the returned function is called. */
export async function loseTouchAfter(page: Page, url: string | RegExp): Promise<() => Promise<void>> {
  await loseNextAnswer(page, url);
  await page.route('**/settle', route => route.abort());
  return () => page.unroute('**/settle');
}
/** Headless Chromium shows every tab, so the page is only told that it is hidden. */
export const hide = (page: Page, isHidden = true) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible'
  );

/** Saves a picture to look at, in tests/browser/output. */
export async function screenshot(page: Page, name: string): Promise<string> {
  mkdirSync(OUTPUT, { recursive: true });
  const path = `${OUTPUT}/${name}.png`;
  await page.screenshot({ path });
  return path;
}
