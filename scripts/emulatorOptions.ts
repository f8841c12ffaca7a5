import {getFunctionsBuildOptions} from './functionsBuildOptions';

export const DEV_FUNCTIONS_BUILD_OPTIONS = getFunctionsBuildOptions(
  'dev/functions/index.ts',
  'dev/functions/build',
);

export const EMULATOR_ARGUMENTS = [
  '--config=firebase.dev.json',
  '--project=demo-magamkok',
  '--only=auth,firestore,functions',
];

// Stops the Google auth library from probing for a cloud metadata server.
export const EMULATOR_ENVIRONMENT = {METADATA_SERVER_DETECTION: 'none'};
