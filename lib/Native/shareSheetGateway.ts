import Share from 'react-native-share';
import type {ShareSheetGateway} from '../../types/gateways';

export const shareSheetGateway: ShareSheetGateway = {
  async shareFile(filePath, mimeType) {
    await Share.open({
      url: `file://${encodeURI(filePath)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
