import { startWorker } from '@rowrose/server/jobs/worker.ts';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { setUpTestBackend } from '../../support/testBackend.ts';

const EXPECTED_MESSAGES = [
  // Chromium itself logs every refused or failed request.
  'Failed to load resource',
  // The segmented control library always requests the native driver, which a browser lacks.
  'Animated: `useNativeDriver` is not supported',
];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

/** Actions on what is visible, as a user would take them. */
function createDriver(page) {
  const findText = (text) =>
    page
      .getByText(text)
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden="true"] *, [inert] *)'));
  const findField = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  return {
    page,
    findText,
    findField,
    tapButton: (name) =>
      page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .first()
        .click(),
    tapOption: (name, role = 'radio') => page.getByRole(role, { name }).first().click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    returnToForeground: () =>
      page.evaluate("document.dispatchEvent(new Event('visibilitychange'))"),
    fillField: (label, text) => findField(label).fill(text),
    selectOption: (label, optionLabel) => findField(label).selectOption({ label: optionLabel }),
    expectText: (text) =>
      expect
        .poll(() => findText(text).count(), { message: `visible text ${text}` })
        .toBeGreaterThan(0),
    expectNoText: (text) =>
      expect.poll(() => findText(text).count(), { message: `visible text ${text}` }).toBe(0),
  };
}

/** Gives the test file a real API, worker and Chromium. Any console error fails the test. */
export function setUpBrowserApp() {
  const backend = setUpTestBackend();
  const consoleProblems = [];
  let apiUrl;
  let browser;
  let worker;

  beforeAll(async () => {
    apiUrl = await backend.router.listen({ host: '127.0.0.1', port: 0 });
    worker = await startWorker(backend.services, {
      concurrency: 2,
      crontab: '',
      weatherPullsPerMinute: Infinity,
    });
    browser = await chromium.launch({ executablePath: findChromium() });
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleProblems.splice(0)).toEqual([]);
  });
  afterAll(() => Promise.all([browser.close(), worker.stop()]));

  /** Opens the app on a new phone, signed in as `user` if given. */
  async function openApp(user, { width = 390, height = 844 } = {}) {
    const session = user ? { token: user.token, user: (await user.get('/account')).body } : null;
    const localStorage = [{ name: 'secret:session', value: JSON.stringify(session) }];
    const context = await browser.newContext({
      viewport: { width, height },
      locale: 'en-GB',
      timezoneId: 'Europe/Rome',
      storageState: { cookies: [], origins: [{ origin: inject('webUrl'), localStorage }] },
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_MESSAGES.some((text) => message.text().startsWith(text)))
        consoleProblems.push(message.text());
    });
    await page.goto(`${inject('webUrl')}/?panel=off&api=${apiUrl}`);
    return { ...createDriver(page), apiUrl };
  }

  return { backend, openApp };
}
