import {NativeModules} from 'react-native';

const open = jest.fn();
NativeModules.RNShare = {getConstants: () => ({}), open};

// The real library binds to the native module when it loads.
const {shareSheetGateway} = require('../../../lib/Native/shareSheetGateway');

test('shares the path as an encoded file URL', async () => {
  open.mockResolvedValue({success: true, message: ''});

  await shareSheetGateway.shareFile('/cache/5월 a.xlsx', 'application/zip');

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///cache/5%EC%9B%94%20a.xlsx'],
      type: 'application/zip',
    }),
  );
});

test('resolves when the user closes the sheet', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(
    shareSheetGateway.shareFile('/a.xlsx', 'application/zip'),
  ).resolves.toBeUndefined();
});
