// Regenerates the native icons and colours from assets/icon.svg and styles/theme.ts.
import {writeAndroidAssets} from './androidAssets';
import {writeIosAssets} from './iosAssets';

writeAndroidAssets();
writeIosAssets().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
