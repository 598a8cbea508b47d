import type { AppDriver } from './openApp';

export interface Flow {
  name: string;
  /** The dev entry's URL parameters. */
  query: string;
  run(app: AppDriver): Promise<void>;
}

export const WEDNESDAY_EVENING = 'now=2027-01-13T17:50';

export async function selectStop(
  { t, findControl, press }: AppDriver,
  field: 'from' | 'to' | 'stop',
  stopName: string,
) {
  await findControl(t(`search:${field}`)).click();
  await findControl(t(`search:${field}`)).fill(stopName);
  await press(stopName);
}

export async function searchTrip(app: AppDriver, originName: string, destinationName: string) {
  await app.press(app.t('home:search'));
  await selectStop(app, 'from', originName);
  await selectStop(app, 'to', destinationName);
}

/** Sends the app to the background and back, which refreshes the visible screen. */
export async function reopenApp({ page }: AppDriver) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
  }
}

/** Drags the map to the right by `distance` points. */
export async function panMap({ page }: AppDriver, distance: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 3);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height / 3, { steps: 8 });
  await page.mouse.up();
}

/** Zooms the map with the wheel; a positive `deltaY` zooms out. */
export async function zoomMap({ page }: AppDriver, deltaY: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 3);
  await page.mouse.wheel(0, deltaY);
}
