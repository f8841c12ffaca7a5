import {readFileSync} from 'node:fs';
import {ICON_PATH} from '../../../components/Account/AppIcon';

test('draws the path of assets/icon.svg', () => {
  expect(readFileSync('assets/icon.svg', 'utf8')).toContain(`d="${ICON_PATH}"`);
});
