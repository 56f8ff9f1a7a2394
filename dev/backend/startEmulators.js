import { spawn } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import firebaseConfig from '../../firebase.json';
import { BACKEND_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from './settings';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
// The CLI resolves paths against its configuration file, which therefore has to be in the root.
const CONFIG_PATH = path.join(PROJECT_DIRECTORY, `firebase.emulators-${BACKEND_PORTS.hub}.json`);
const READY_TEXT = 'All emulators ready';
const ROUTINE_LINE_PATTERN =
  /Beginning execution|Finished "|Callable request verification passed|^[┌│├└]|Emulator Hub|reserved ports|^Issues\?|^\s*$/;

/** Returns firebase.json with the development entry point and ports. The app's three listen on `host`. */
function createEmulatorConfig(host) {
  const getAddress = (name, addressHost = LOOPBACK_HOST) => ({
    host: addressHost,
    port: BACKEND_PORTS[name],
  });
  return {
    firestore: firebaseConfig.firestore,
    functions: { source: 'dev/functions' },
    emulators: {
      auth: getAddress('auth', host),
      firestore: {
        ...getAddress('firestore', host),
        websocketPort: BACKEND_PORTS.firestoreWebSocket,
      },
      functions: getAddress('functions', host),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
}

/**
 * Starts the emulators. `ready` rejects with their output if they exit first, and `exited` resolves
 * when they have stopped. `onLog` receives the notable lines that they print once ready.
 */
export function startEmulators({ host, onLog }) {
  writeFileSync(CONFIG_PATH, JSON.stringify(createEmulatorConfig(host)));
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', FIREBASE_OPTIONS.projectId],
      ...['--config', CONFIG_PATH],
      // This also runs all functions in one process, instead of a cold start of seconds for each.
      ...['--inspect-functions', String(BACKEND_PORTS.inspector)],
    ],
    {
      cwd: PROJECT_DIRECTORY,
      // Keeps Ctrl-C from reaching the CLI, which skips its cleanup on a second signal.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./disableKeepAlive'))}`,
        LOCAL_SMTP_PORT: String(BACKEND_PORTS.smtp),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        npm_config_offline: 'true',
      },
    },
  );

  const exited = new Promise((resolve) => child.once('exit', resolve)).then(() =>
    rmSync(CONFIG_PATH, { force: true }),
  );
  const ready = new Promise((resolve, reject) => {
    const startupLines = [];
    let isReady = false;
    function handleLine(line) {
      if (!isReady) startupLines.push(line);
      else if (!child.killed && !ROUTINE_LINE_PATTERN.test(stripVTControlCharacters(line)))
        onLog(line);
      if (line.includes(READY_TEXT)) {
        isReady = true;
        resolve();
      }
    }
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', handleLine);
    exited.then(() =>
      reject(new Error(`The emulators exited during startup:\n${startupLines.join('\n')}`)),
    );
  });

  function stopEmulators() {
    if (!child.killed) child.kill('SIGTERM');
    return exited;
  }
  return { ready, exited, stopEmulators };
}
