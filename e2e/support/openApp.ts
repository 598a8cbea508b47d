import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { DEFAULT_VARIANT, type Variant } from './variants';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
/** Every request is answered from the build directory, so no server listens here. */
const ORIGIN = 'http://localhost';
const TRANSITION_MS = 700;
const README_SCREENSHOTS = ['home', 'connection-transfer-at-risk', 'map-street', 'map-country', 'departures'];

export type AppDriver = Awaited<ReturnType<typeof openApp>>;

/** Opens the dev entry with the URL parameters `query`. `faults` collects console errors and text faults. */
export async function openApp(browser: Browser, variant: Variant, query: string) {
  const { width, height, colorScheme, language, textScale } = variant;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale: `${language}-CH`,
  });
  const page = await context.newPage();
  const faults: string[] = [];
  page.on('console', (message) => message.type() === 'error' && faults.push(`console error: ${message.text()}`));
  page.on('pageerror', (error) => faults.push(`uncaught error: ${error.message}`));
  await context.route('**/*', (route) => {
    const { origin, pathname } = new URL(route.request().url());
    const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
    if (origin !== ORIGIN || !existsSync(filePath)) return route.abort();
    if (textScale === 1 || !filePath.endsWith('.js')) return route.fulfill({ path: filePath });
    // A browser has no system text size, so its build reports a constant scale.
    const body = readFileSync(filePath, 'utf8').replaceAll(/fontScale: ?1\b/g, `fontScale: ${textScale}`);
    return route.fulfill({ body, contentType: 'text/javascript' });
  });
  // A development build connects to Metro for hot reloading. These sockets stay open and reach nothing.
  await context.routeWebSocket(/.*/, () => undefined);
  await page.addInitScript({ path: path.join(__dirname, 'pageScripts.js') });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: width > 320 ? { top: 47, bottom: 34 } : { top: 20 },
  });
  await page.goto(`${ORIGIN}/?${query}`);

  const findControl = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).first();

  return {
    page,
    faults,
    t: createI18n(language).t,
    findControl,
    close: () => context.close(),
    press: (label: string | RegExp) => findControl(label).click(),
    openTab: (tab: string) => page.getByTestId(`tab-${tab}`).click(),
    openConnection: (text = '') =>
      page.getByTestId('connection').filter({ visible: true, hasText: text }).first().click(),
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Checks the text on the screen, and writes a screenshot to e2e/output. */
    async captureScreen(name: string) {
      await page.waitForTimeout(TRANSITION_MS);
      if (textScale !== 1) await page.evaluate(`scaleText(${textScale})`);
      await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'e2e/output', variant.name, `${name}.png`) });
      const textFaults: string[] = await page.evaluate('findTextFaults()');
      faults.push(...textFaults.map((fault) => `${name}: ${fault}`));
      if (process.env.E2E_UPDATE_DOCS && variant === DEFAULT_VARIANT && README_SCREENSHOTS.includes(name)) {
        await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'docs/screenshots', `${name}.png`) });
      }
    },
  };
}
