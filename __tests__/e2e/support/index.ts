export {expect} from '@playwright/test';
export {
  createAccount,
  readOutbox,
  runDigest,
  runPurge,
  waitForPhoneCode,
} from './emulatorServer';
export {test} from './fixtures';
