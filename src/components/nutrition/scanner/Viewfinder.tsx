import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { useServices } from '@/context/services';
import { useScanHandler } from '@/hooks/nutrition/useScanHandler';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Four corners. Its shadow dims the rest of the picture. */
function ScanFrame(): ReactElement {
  const boxShadow = `0 0 0 600px ${applyOpacity(useColors().scrim, 0.55)}`;
  return (
    <View className="aspect-[1.6] w-full max-w-80 rounded-card" style={{ boxShadow }}>
      {CORNER_CLASSES.map((cornerClass) => (
        <View key={cornerClass} className={`absolute h-9 w-9 border-onScrim ${cornerClass}`} />
      ))}
    </View>
  );
}

interface Props {
  /** While true, barcodes are ignored and the torch is off. */
  isPaused: boolean;
  onScan: (barcode: string) => void;
  onError: () => void;
}

export function Viewfinder({ isPaused, onScan, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleDetect = useScanHandler(isPaused, onScan);
  return (
    <View className="-mb-4 min-h-96 grow items-center overflow-hidden rounded-sheet bg-scrim px-8">
      <ScannerView isTorchOn={isTorchOn && !isPaused} onDetect={handleDetect} onError={onError} />
      <View className="flex-1" />
      <ScanFrame />
      <View className="flex-1 items-center justify-between">
        <Text
          variant="label"
          weight="medium"
          color="onScrim"
          maxFontSizeMultiplier={1.3}
          className="mt-4 text-center"
        >
          {t('scanner.hint')}
        </Text>
        <Touchable
          accessibilityLabel={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          className={`mb-4 h-14 w-14 items-center justify-center rounded-full ${isTorchOn ? 'bg-onScrim' : 'bg-toast'}`}
        >
          <Icon name="flashlight" size={24} color={isTorchOn ? 'scrim' : 'onScrim'} />
        </Touchable>
      </View>
    </View>
  );
}
