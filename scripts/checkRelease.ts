// Checks what a release contains, without the iOS or Android toolchain and without writing to the checkout.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './release/checkBundles';
import { checkNativeProjects } from './release/checkNativeProjects';

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'perron-release-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'project'));
    console.log('The native projects have the Maps keys, the minimal permissions and no Android backup.');
    checkBundles(path.join(temporaryDirectory, 'export'));
    console.log('The iOS and Android bundles contain no development code.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
