import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance';
import { useHealthStores } from '@/context/health';
import { useServices } from '@/context/services';
import { connectWatch } from '@/storage/watch/connectWatch';

export function useWatchConnection(): void {
  const services = useServices();
  const stores = useHealthStores();
  const { localeTag } = useAppearance();
  const { t } = useTranslation();
  useEffect(
    () => connectWatch(services, stores, { localeTag, t }),
    [services, stores, localeTag, t],
  );
}
