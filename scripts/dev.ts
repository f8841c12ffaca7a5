import {parseArgs} from 'node:util';
import {context as createBuildContext} from 'esbuild';
import {EMULATOR_PORTS, LOOPBACK_HOST} from '../dev/emulatorClient';
import {seedTestLogins} from '../dev/seedTestLogins';
import {TEST_LOGINS} from '../dev/testLogins';
import {forwardPortsToLan} from './devServers/lanForwarding';
import {waitForServers} from './devServers/readiness';
import {
  METRO_PORT,
  PREVIEW_PORT,
  SERVER_COMMANDS,
} from './devServers/serverCommands';
import {startServerProcess} from './devServers/serverProcess';
import type {ServerProcess} from './devServers/serverProcess';
import {DEV_FUNCTIONS_BUILD_OPTIONS} from './emulatorOptions';
import {checkPrerequisites} from './prerequisites';

const PORTS = {...EMULATOR_PORTS, metro: METRO_PORT, preview: PREVIEW_PORT};
// The app reaches Firestore only through the functions.
const LAN_PORTS = [PORTS.auth, PORTS.functions, PORTS.metro, PORTS.preview];

async function watchFunctions(): Promise<void> {
  const buildContext = await createBuildContext(DEV_FUNCTIONS_BUILD_OPTIONS);
  await buildContext.rebuild();
  await buildContext.watch();
}

function printSummary(lanAddresses: string[]): void {
  console.log('\nMagamkok is ready.\n');
  for (const host of [LOOPBACK_HOST, ...lanAddresses]) {
    console.log(`  Preview     http://${host}:${PREVIEW_PORT}`);
    console.log(`  Metro       ${host}:${METRO_PORT}`);
  }
  for (const {email, password, description} of TEST_LOGINS) {
    console.log(`  Test login  ${email} / ${password} (${description})`);
  }
  console.log('\nCtrl-C stops everything and saves the emulator data.\n');
}

/** The listeners stay registered, so a repeated signal does not interrupt the export. */
function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}

async function rejectOnExit({name, exited}: ServerProcess): Promise<never> {
  await exited;
  throw new Error(`The ${name} process exited unexpectedly`);
}

/** Returns the exit code. */
async function runDevServers(): Promise<number> {
  const {values} = parseArgs({options: {lan: {type: 'boolean'}}});
  if (!(await checkPrerequisites(PORTS))) {
    return 1;
  }
  const lanAddresses = values.lan ? await forwardPortsToLan(LAN_PORTS) : [];
  await watchFunctions();

  const stopSignal = waitForStopSignal();
  const servers = SERVER_COMMANDS.map(startServerProcess);

  async function serveUntilStopped(): Promise<void> {
    await waitForServers();
    await seedTestLogins();
    printSummary(lanAddresses);
    await stopSignal;
  }

  try {
    await Promise.race([
      serveUntilStopped(),
      stopSignal,
      ...servers.map(rejectOnExit),
    ]);
    return 0;
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }
}

runDevServers().then(process.exit, error => {
  console.error(String(error));
  process.exit(1);
});
