// Usage: runWithBackend.js [--quiet] [COMMAND [ARGUMENT...]]
// Starts the local backend, runs COMMAND, stops the backend and exits with COMMAND's status.
// Without COMMAND it runs until interrupted. A backend that is already running is reused.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isBackendRunning } from '../dev/backend/backendClient';
import { findMissingPrerequisite } from '../dev/backend/findMissingPrerequisite';
import { startInboxServer, startSmtpServer } from '../dev/backend/mailServers';
import { seedCommunity } from '../dev/backend/seedCommunity';
import { seedTeaching } from '../dev/backend/seedTeaching';
import { seedTestLogins } from '../dev/backend/seedTestLogins';
import { LOOPBACK_HOST } from '../dev/backend/settings';
import { startEmulators } from '../dev/backend/startEmulators';
import { TEST_LOGINS } from '../dev/backend/testLogins';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

const isQuiet = process.argv[2] === '--quiet';
const [command, ...commandArguments] = process.argv.slice(isQuiet ? 3 : 2);
const cleanupSteps = [];

function printLine(line) {
  if (!isQuiet) console.log(line);
}

async function exitAfterCleanup(exitCode) {
  await Promise.all(cleanupSteps.map((runStep) => runStep()));
  process.exit(exitCode);
}

async function startBackend() {
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite) throw new Error(missingPrerequisite);
  printLine('Starting the Firebase emulators…');

  const messages = [];
  await startSmtpServer((message) => {
    messages.push(message);
    printLine(`Sign-in code for ${message.to}: ${message.code}`);
  });
  const emulators = startEmulators({
    host: process.env.BACKEND_HOST ?? LOOPBACK_HOST,
    onLog: printLine,
  });
  cleanupSteps.push(emulators.stopEmulators);
  await emulators.ready;
  const userIdsByEmail = await seedTestLogins();
  await Promise.all([seedTeaching(), seedCommunity(userIdsByEmail)]);
  await startInboxServer(messages);

  printLine('The backend is ready. Test logins:');
  TEST_LOGINS.forEach(({ email, password }) => printLine(`  ${email}  ${password}`));
  return emulators;
}

async function runCommand() {
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  const exited = once(child, 'exit');
  cleanupSteps.push(() => {
    child.kill('SIGTERM');
    return Promise.allSettled([exited]);
  });
  const [exitCode] = await exited;
  return exitCode ?? INTERRUPTED_EXIT_CODE;
}

async function runWithBackend() {
  const emulators = (await isBackendRunning()) ? null : await startBackend();
  if (command) return runCommand();
  if (!emulators) throw new Error('A backend is already running on these ports.');
  await emulators.exited;
  return 1;
}

STOP_SIGNALS.forEach((signal) => process.on(signal, () => exitAfterCleanup(INTERRUPTED_EXIT_CODE)));
runWithBackend().then(exitAfterCleanup, (error) => {
  console.error(error.message);
  return exitAfterCleanup(1);
});
