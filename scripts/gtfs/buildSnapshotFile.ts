import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileFeed } from './compileFeed';
import { downloadFeed } from './downloadFeed';
import type { ProgressListener } from './openArchive';

interface BuildOptions {
  /** The path of a GTFS zip, or its http(s) URL. */
  input: string;
  outputPath: string;
  /** `YYYY-MM-DD` */
  startDate: string;
  onProgress?: ProgressListener;
}

async function compileRemoteFeed({ input, startDate, onProgress }: BuildOptions): Promise<Uint8Array> {
  const downloadDirectory = await mkdtemp(path.join(tmpdir(), 'perron-gtfs-'));
  try {
    const zipPath = path.join(downloadDirectory, 'gtfs.zip');
    await downloadFeed(input, zipPath, (ratio) => onProgress?.(ratio, 'download'));
    return await compileFeed(zipPath, startDate, onProgress);
  } finally {
    await rm(downloadDirectory, { recursive: true, force: true });
  }
}

/** Replaces `outputPath` atomically, so a failure leaves the previous snapshot intact. Returns the new snapshot. */
export async function buildSnapshotFile(options: BuildOptions): Promise<Uint8Array> {
  const { input, outputPath, startDate, onProgress } = options;
  const isUrl = /^https?:\/\//.test(input);
  const bytes = isUrl ? await compileRemoteFeed(options) : await compileFeed(input, startDate, onProgress);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return bytes;
}
