import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {Screen} from '../Common/Screen';
import {ScrollBody} from '../Common/ScrollBody';

interface RecoveryViewProps {
  cause: 'renderFailed' | 'storageFailed' | 'formatUnsupported';
  onRetry(): void;
}

export function RecoveryView({
  cause,
  onRetry,
}: RecoveryViewProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={layout.centeredContent}>
        <EmptyState
          icon={faTriangleExclamation}
          tone="warning"
          title={t('common.recovery.title')}
          message={t(`common.recovery.${cause}`)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
