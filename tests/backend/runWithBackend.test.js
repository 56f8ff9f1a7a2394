import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

// No backend listens on these ports, so the script tries to start one.
const UNUSED_PORT_OFFSET = String(Number(process.env.EXPO_PUBLIC_BACKEND_PORT_OFFSET ?? 0) + 37);

let programDirectory;

const runScript = (scriptArguments, variables) =>
  spawnSync(
    process.execPath,
    ['-r', 'esbuild-register', 'scripts/runWithBackend.js', ...scriptArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, ...variables },
    },
  );

const runWithRestrictedPath = () =>
  runScript([], { PATH: programDirectory, EXPO_PUBLIC_BACKEND_PORT_OFFSET: UNUSED_PORT_OFFSET });

beforeEach(() => {
  programDirectory = mkdtempSync(path.join(tmpdir(), 'strumcue-path-'));
});
afterEach(() => rmSync(programDirectory, { recursive: true }));

it('names a missing Java in one line', () => {
  expect(runWithRestrictedPath()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Java was not found.*\n$/),
  });
});

it('names a missing Firebase CLI in one line', () => {
  symlinkSync(which.sync('java'), path.join(programDirectory, 'java'));
  expect(runWithRestrictedPath()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^The Firebase CLI was not found.*\n$/),
  });
});

it("exits with the command's status", () => {
  expect(runScript([process.execPath, '--eval', 'process.exit(3)']).status).toBe(3);
});
