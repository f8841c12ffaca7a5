import {EMULATOR_PROJECT_ID} from '../dev/emulatorClient';
import {getFunctionsBuildOptions} from './functionsBuildOptions';

export const DEV_FUNCTIONS_BUILD_OPTIONS = getFunctionsBuildOptions(
  'dev/functions/index.ts',
  'dev/functions/build',
);

export const EMULATOR_ARGUMENTS = [
  '--config=firebase.dev.json',
  `--project=${EMULATOR_PROJECT_ID}`,
  '--only=auth,firestore,functions',
];

export const EMULATOR_ENVIRONMENT = {
  // In seconds. The default of 10 is too short to load the functions on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Stops the Google auth library from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
