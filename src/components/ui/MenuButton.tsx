import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheets } from '@/context/sheets';

import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './sheets/MenuSheet';

interface Props {
  title: string;
  items: readonly MenuItem[];
}

/** The "More" button of a screen's header. */
export function MenuButton({ title, items }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="circle"
      accessibilityLabel={t('common.more')}
      onPress={() => openSheet(<MenuSheet title={title} items={items} />)}
    />
  );
}
