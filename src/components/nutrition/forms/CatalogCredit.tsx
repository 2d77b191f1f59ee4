import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FOOD_DATA_LICENCE_URL, FOOD_DATA_URL } from '@/constants/credits';
import { useServices } from '@/context/services';

const LINKS = [
  { labelKey: 'scanner.source', url: FOOD_DATA_URL },
  { labelKey: 'scanner.licence', url: FOOD_DATA_LICENCE_URL },
] as const;

/** The catalog's licence requires this beside its data. */
export function CatalogCredit(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return (
    <View className="-mt-2 flex-row flex-wrap justify-center gap-x-4">
      {LINKS.map(({ labelKey, url }) => (
        <Touchable
          key={url}
          role="link"
          accessibilityLabel={t(labelKey)}
          onPress={() => systemUi.openUrl(url)}
          className="justify-center"
        >
          <Text variant="detail" color="muted" className="underline">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
