export {expect} from '@playwright/test';
export {
  createAccount,
  readOutbox,
  runDigest,
  waitForPhoneCode,
} from './emulatorServer';
export {test} from './fixtures';
