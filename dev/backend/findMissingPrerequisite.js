import { spawnSync } from 'node:child_process';
import which from 'which';

/** Returns one line that names a missing program, or null if the emulators can run. */
export function findMissingPrerequisite() {
  // macOS has a `java` on PATH even without a runtime, so it is run and not just located.
  if (spawnSync('java', ['-version']).status !== 0) {
    return 'Java was not found on PATH. The Firestore emulator needs Java 21 or later.';
  }
  if (!which.sync('firebase', { nothrow: true })) {
    return 'The Firebase CLI was not found on PATH. Install it with "npm install --global firebase-tools".';
  }
  return null;
}
