import {useDependencies} from './useAppServices';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';

interface ExternalActions {
  copyText(text: string): void;
  /** `url` comes from a validated record, so its scheme is http or https. */
  openWebUrl(url: string): Promise<void>;
  dialNumber(phone: string): Promise<void>;
}

const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().-]{5,}\d/;

export function useExternalActions(): ExternalActions {
  const {clipboard, links, logger} = useDependencies();
  const {showToast} = useFeedback();
  const {t} = useLocalizer();

  function copyText(text: string): void {
    clipboard.writeText(text);
    showToast({message: t('campaignDetail.copied')});
  }

  async function openUrl(url: string): Promise<void> {
    try {
      await links.openUrl(url);
    } catch (error) {
      logger.logError('Failed to open a URL', error);
      showToast({message: t('campaignDetail.openFailed'), isError: true});
    }
  }

  return {
    copyText,
    openWebUrl: openUrl,
    async dialNumber(phone) {
      // The contact is free text, such as "김 실장 02-123-4567" or a messenger id.
      const [number] = PHONE_NUMBER_PATTERN.exec(phone.normalize('NFKC')) ?? [];
      if (number) {
        await openUrl(`tel:${number.replace(/[^\d+]/g, '')}`);
      } else {
        copyText(phone);
      }
    },
  };
}
