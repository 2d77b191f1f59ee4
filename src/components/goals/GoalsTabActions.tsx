import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/components/ui/sheets/MenuSheet';
import { useSheets } from '@/context/sheets';

import { GoalSheet } from './GoalSheet';

export function GoalsTabActions(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const menuItems: MenuItem[] = [
    {
      icon: 'archive-outline',
      label: t('goals.archive.title'),
      description: t('goals.archive.description'),
      onPress: () => router.navigate('/archive'),
    },
    {
      icon: 'lock-closed-outline',
      label: t('settings.notes'),
      description: t('settings.notesDetail'),
      onPress: () => router.navigate('/notes'),
    },
  ];
  return (
    <>
      <MenuButton title={t('common.more')} items={menuItems} />
      <IconButton
        icon="add"
        variant="circle"
        accessibilityLabel={t('goals.form.addTitle')}
        onPress={() => openSheet(<GoalSheet />)}
      />
    </>
  );
}
