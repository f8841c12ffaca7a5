import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import type {ReactElement} from 'react';
import type {
  DigestResult,
  DigestSentState,
} from '../../lib/Domain/accountStatus';
import {joinLabels} from '../../lib/Helpers/labels';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import type {Tone} from '../../styles/theme';
import {ListRow} from '../Common/ListRow';

interface LastDigestRowProps {
  result: DigestResult | null;
}

const TONE_BY_STATE: Record<DigestSentState, Tone> = {
  queued: 'neutral',
  sent: 'success',
  failed: 'warning',
  cancelled: 'neutral',
};

export function LastDigestRow({result}: LastDigestRowProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  return (
    <ListRow
      icon={faPaperPlane}
      tone={result ? TONE_BY_STATE[result.sentState] : 'neutral'}
      title={t('settings.digest.last')}
      subtitle={
        result
          ? joinLabels([
              formatDate(result.date),
              t(`settings.digest.result.${result.sentState}`),
            ])
          : t('settings.digest.result.none')
      }
    />
  );
}
