import {spawnSync} from 'node:child_process';
import {buildSync} from 'esbuild';
import {
  DEV_FUNCTIONS_BUILD_OPTIONS,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
} from './emulatorOptions';

const command = process.argv.slice(2).join(' ');
if (command === '') {
  throw new Error('Usage: npm run emulators:exec -- "<command>"');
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
process.exitCode = status ?? 1;
