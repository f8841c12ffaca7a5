import Clipboard from '@react-native-clipboard/clipboard';
import type {ClipboardGateway} from '../../types/gateways';

export const clipboardGateway: ClipboardGateway = {
  async readText() {
    const text = await Clipboard.getString();
    // The Android module stringifies the null text of an image or file clip.
    return text === 'null' ? '' : text;
  },
  writeText: text => Clipboard.setString(text),
};
