// Checks the phone builds without the Android SDK or Xcode. Each module registers node:test cases.
import './androidChecks';
import './iosChecks';
import './syntaxChecks';
import './bundleChecks';
