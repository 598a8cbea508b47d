import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getCapturePath(relativePath: string) {
  const capturesDirectory = process.env.CAPTURES_DIRECTORY;
  if (!capturesDirectory) throw new Error('Set CAPTURES_DIRECTORY to the directory of the provider captures');
  return path.resolve(capturesDirectory, relativePath);
}

export function readCapture(relativePath: string) {
  return readFileSync(getCapturePath(relativePath));
}
