import {spawnSync} from 'node:child_process';
import {buildSync} from 'esbuild';
import {EMULATOR_PORTS} from '../dev/emulatorClient';
import {
  DEV_FUNCTIONS_BUILD_OPTIONS,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
} from './emulatorOptions';
import {checkPrerequisites} from './prerequisites';

/** Returns the exit code. */
async function execWithEmulators(command: string): Promise<number> {
  if (command === '') {
    throw new Error('Usage: npm run emulators:exec -- "<command>"');
  }
  if (!(await checkPrerequisites(EMULATOR_PORTS))) {
    return 1;
  }

  buildSync(DEV_FUNCTIONS_BUILD_OPTIONS);
  const {error, status} = spawnSync(
    'firebase',
    ['emulators:exec', ...EMULATOR_ARGUMENTS, command],
    {env: {...process.env, ...EMULATOR_ENVIRONMENT}, stdio: 'inherit'},
  );
  if (error) {
    throw error;
  }
  return status ?? 1;
}

execWithEmulators(process.argv.slice(2).join(' ')).then(exitCode => {
  process.exitCode = exitCode;
});
