import type {ReactElement} from 'react';
import {
  MAX_DAILY_ANALYSIS_COUNT,
  MAX_DRAFT_COUNT,
  MAX_NOTICE_LENGTH,
} from '../../lib/Domain/limits';
import {rotateNotices} from '../../lib/Domain/Notice/importState';
import type {Notice, NoticePhase} from '../../lib/Domain/Notice/importState';
import {useIsOnline} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

interface NoticeStatusProps {
  notices: Notice[];
}

function ResultBanner({phase}: {phase: NoticePhase}): ReactElement | null {
  const {t} = useLocalizer();
  if (phase === 'editing' || phase === 'queued' || phase === 'analysed') {
    return null;
  }
  const message = t(`noticeImport.result.${phase}`, {
    maxDraftCount: MAX_DRAFT_COUNT,
    maxAnalysisCount: MAX_DAILY_ANALYSIS_COUNT,
  });
  return <Banner tone="warning" message={message} />;
}

/** Says why the text in the box has not become drafts, and what waits behind it. */
export function NoticeStatus({notices}: NoticeStatusProps): ReactElement {
  const {imports} = useSession();
  const {t, formatNumber} = useLocalizer();
  const isOnline = useIsOnline();
  const save = useSave();
  const notice = notices.at(0);
  const excessLength = (notice?.text.length ?? 0) - MAX_NOTICE_LENGTH;
  return (
    <>
      {!isOnline && (
        <Banner tone="neutral" message={t('noticeImport.offline')} />
      )}
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={t('noticeImport.tooLong', {
            excessLength: formatNumber(excessLength),
          })}
        />
      )}
      {notice && <ResultBanner phase={notice.phase} />}
      {notice?.sourceUrl ? (
        <Banner
          tone="primary"
          message={t('noticeImport.keptLink', {url: notice.sourceUrl})}
        />
      ) : null}
      {notices.length > 1 && (
        <Banner
          tone="primary"
          message={t('noticeImport.waitingCount', {count: notices.length - 1})}>
          <Button
            isCompact
            variant="outline"
            label={t('noticeImport.showNext')}
            onPress={() => save(imports.updateState(rotateNotices))}
          />
        </Banner>
      )}
    </>
  );
}
