import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/context/services';
import type { CameraAccess } from '@/hooks/nutrition/useCameraAccess';

const EXPLAINERS = {
  undetermined: { textKey: 'undetermined', icon: 'barcode-outline', color: 'calories' },
  denied: { textKey: 'denied', icon: 'camera', color: 'muted' },
  blocked: { textKey: 'denied', icon: 'camera', color: 'muted' },
  unavailable: { textKey: 'unavailable', icon: 'camera', color: 'warning' },
} as const;

/** Says why there is no picture. */
export function CameraExplainer({ status }: Pick<CameraAccess, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'checking' || status === 'granted') return null;

  const { textKey, ...style } = EXPLAINERS[status];
  return (
    <EmptyState
      {...style}
      size="screen"
      title={t(`scanner.${textKey}Title`)}
      message={t(`scanner.${textKey}Message`)}
    />
  );
}

/** The buttons that lead from the explainer to the picture. */
export function CameraActions(props: CameraAccess): ReactElement {
  const { status, requestPermission, checkPermission } = props;
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return (
    <>
      {status === 'undetermined' && (
        <Button label={t('common.continue')} onPress={requestPermission} />
      )}
      {status === 'denied' && <Button label={t('scanner.allow')} onPress={requestPermission} />}
      {(status === 'denied' || status === 'blocked') && (
        <Button
          label={t('common.openSettings')}
          variant={status === 'blocked' ? 'primary' : 'neutral'}
          onPress={systemUi.openSettings}
        />
      )}
      {status === 'unavailable' && <Button label={t('common.retry')} onPress={checkPermission} />}
    </>
  );
}
