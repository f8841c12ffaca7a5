import {LOOPBACK_HOST} from '../../dev/emulatorClient';
import {EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT} from '../emulatorOptions';
import type {ServerCommand} from './serverProcess';

export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8090;

export const SERVER_COMMANDS: ServerCommand[] = [
  {
    name: 'emulators',
    commandLine: [
      'firebase',
      'emulators:start',
      ...EMULATOR_ARGUMENTS,
      '--import=.emulator-data',
      '--export-on-exit',
    ],
    environment: EMULATOR_ENVIRONMENT,
    // The dev panel polls a callable, and every call logs these lines.
    hiddenLinePattern: /"\S+-devListOutbox"|request verification passed/,
  },
  {
    name: 'metro',
    commandLine: [
      'react-native',
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${METRO_PORT}`,
      '--no-interactive',
    ],
  },
  {
    name: 'preview',
    commandLine: [
      'vite',
      'dev/preview',
      `--port=${PREVIEW_PORT}`,
      '--strictPort',
      '--logLevel=warn',
    ],
  },
];
