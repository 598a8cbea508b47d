import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl, { type Entry, type ZipFile, type ZipFileOptions } from 'yauzl';

export interface Archive {
  hasFile(fileName: string): boolean;
  /** Streams the decompressed file, and throws at its end when it is damaged. */
  readFile(fileName: string): AsyncIterable<Buffer>;
  close(): void;
}

/** `ratio` is the share of the archive's uncompressed bytes that have been read. */
export type ProgressListener = (ratio: number, fileName: string) => void;

// The buffer lets zlib inflate on its own thread while a chunk is parsed. Larger chunks make garbage collection slower.
const INFLATE_OPTIONS = { chunkSize: 120 * 1024, highWaterMark: 1024 * 1024 };

function listEntries(zipFile: ZipFile): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  return new Promise((resolve, reject) => {
    // Some tools put the tables in a directory.
    zipFile.on('entry', (entry: Entry) => entries.set(path.posix.basename(entry.fileName), entry));
    zipFile.on('end', () => resolve(entries));
    zipFile.on('error', reject);
  });
}

async function openEntry(zipFile: ZipFile, entry: Entry): Promise<Readable> {
  const openReadStream = promisify<Entry, Partial<ZipFileOptions>, Readable>(
    zipFile.openReadStream.bind(zipFile) as never,
  );
  if (!entry.isCompressed()) return openReadStream(entry, {});
  const inflate = createInflateRaw(INFLATE_OPTIONS);
  // `pipeline` passes an error on to `inflate`, whose reader receives it.
  return pipeline(await openReadStream(entry, { decompress: false }), inflate, () => {});
}

export async function openArchive(zipPath: string, onProgress?: ProgressListener): Promise<Archive> {
  let zipFile: ZipFile;
  let entries: Map<string, Entry>;
  try {
    zipFile = await promisify<string, yauzl.Options, ZipFile>(yauzl.open)(zipPath, { autoClose: false });
    entries = await listEntries(zipFile);
  } catch (cause) {
    throw new Error(`${zipPath} is not a readable zip file`, { cause });
  }
  const totalByteCount = [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  let readByteCount = 0;

  async function* readFile(fileName: string): AsyncGenerator<Buffer> {
    const entry = entries.get(fileName);
    if (!entry) throw new Error(`${fileName} is missing from ${zipPath}`);
    let checksum = 0;
    try {
      for await (const chunk of await openEntry(zipFile, entry)) {
        checksum = crc32(chunk, checksum);
        readByteCount += chunk.length;
        onProgress?.(readByteCount / totalByteCount, fileName);
        yield chunk;
      }
    } catch (cause) {
      throw new Error(`${fileName} in ${zipPath} is damaged`, { cause });
    }
    if (checksum !== entry.crc32) throw new Error(`${fileName} in ${zipPath} is damaged: its CRC-32 does not match`);
  }

  return { hasFile: (fileName) => entries.has(fileName), readFile, close: () => zipFile.close() };
}
