import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatZurichDate } from '../../src/domain/time/zurichTime';

const DECEMBER_INDEX = 11;
const IDLE_TIMEOUT_MS = 60_000;

/** The timetable changes on the Sunday after the second Saturday of December, which is the 9th to the 15th. */
function getTimetableYear(now: Date): number {
  const today = new Date(formatZurichDate(now));
  const lastSundayDate = today.getUTCDate() - today.getUTCDay();
  const hasChanged = today.getUTCMonth() === DECEMBER_INDEX && lastSundayDate >= 9;
  return today.getUTCFullYear() + (hasChanged ? 1 : 0);
}

export function getFeedUrl(now: Date): string {
  return `https://data.opentransportdata.swiss/dataset/timetable-${getTimetableYear(now)}-gtfs2020/permalink`;
}

/** `onProgress` receives the downloaded share, or 0 when the server does not announce the size. */
export async function downloadFeed(url: string, zipPath: string, onProgress: (ratio: number) => void): Promise<void> {
  const controller = new AbortController();
  const idleTimer = setTimeout(() => controller.abort(new Error(`no data for ${IDLE_TIMEOUT_MS} ms`)), IDLE_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || response.body === null) throw new Error(`status ${response.status}`);
    const reader = response.body.getReader();
    const totalByteCount = Number(response.headers.get('Content-Length')) || Infinity;
    let byteCount = 0;
    await pipeline(async function* readChunks() {
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        idleTimer.refresh();
        byteCount += result.value.length;
        onProgress(byteCount / totalByteCount);
        yield result.value;
      }
    }, createWriteStream(zipPath));
  } catch (cause) {
    throw new Error(`Download of ${url} failed`, { cause });
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}
