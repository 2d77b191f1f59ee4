import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { BarcodeSheet } from '@/components/nutrition/scanner/BarcodeSheet';
import { CameraActions, CameraExplainer } from '@/components/nutrition/scanner/CameraExplainer';
import { LookupProgress } from '@/components/nutrition/scanner/LookupProgress';
import { LookupResultSheet } from '@/components/nutrition/scanner/LookupResultSheet';
import { Viewfinder } from '@/components/nutrition/scanner/Viewfinder';
import { Button } from '@/components/ui/Button';
import { useSheetEntries, useSheets } from '@/context/sheets';
import { useBarcodeLookup } from '@/hooks/nutrition/useBarcodeLookup';
import { useCameraAccess } from '@/hooks/nutrition/useCameraAccess';
import { useMealSelection } from '@/hooks/nutrition/useMealSelection';

export default function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { date, meal } = useMealSelection();
  const isSheetOpen = useSheetEntries().length > 0;
  const cameraAccess = useCameraAccess();
  const { pendingBarcode, startLookup, cancelLookup } = useBarcodeLookup((result) =>
    openSheet(<LookupResultSheet result={result} date={date} meal={meal} onLogged={goBack} />),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('scanner.title')} />}
      footer={
        <>
          <CameraActions {...cameraAccess} />
          {pendingBarcode ? (
            <LookupProgress barcode={pendingBarcode} onCancel={cancelLookup} />
          ) : (
            <Button
              label={t('scanner.typeNumber')}
              icon="keypad"
              variant="neutral"
              onPress={() => openSheet(<BarcodeSheet onSubmit={startLookup} />)}
            />
          )}
        </>
      }
    >
      <CameraExplainer status={cameraAccess.status} />
      {cameraAccess.status === 'granted' && (
        <Viewfinder
          isPaused={isSheetOpen || pendingBarcode !== null}
          onScan={startLookup}
          onError={cameraAccess.markUnavailable}
        />
      )}
    </Screen>
  );
}
