import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { MenuButton } from '@/components/ui/MenuButton';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import type { MenuItem } from '@/components/ui/sheets/MenuSheet';
import { useSheets } from '@/context/sheets';
import type { ArchivableItem, ArchiveActions } from '@/hooks/goals/useArchiveActions';

interface Props {
  /** Selects the texts. */
  area: 'goals' | 'habits';
  item: ArchivableItem;
  isArchived: boolean;
  actions: ArchiveActions;
  onEdit: () => void;
}

/** The header of a goal's or habit's screen, with a menu to edit, archive, restore or delete it. */
export function ArchivableItemHeader({
  area,
  item,
  isArchived,
  actions,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={t(`${area}.deleteTitle`)}
        message={t(`${area}.deleteMessage`, { title: item.title })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          if (actions.deleteWithHistory(item)) goBack();
        }}
      />,
    );
  }

  const restoreMenuItem: MenuItem = {
    icon: 'arrow-undo-outline',
    label: t('goals.archive.restore'),
    onPress: () => actions.setArchived(item, false),
  };
  const archiveMenuItem: MenuItem = {
    icon: 'archive-outline',
    label: t('goals.archive.action'),
    onPress: () => {
      if (actions.setArchived(item, true)) goBack();
    },
  };
  const menuItems: MenuItem[] = [
    { icon: 'create-outline', label: t('common.edit'), onPress: onEdit },
    isArchived ? restoreMenuItem : archiveMenuItem,
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <ScreenHeader title={item.title}>
      <MenuButton title={item.title} items={menuItems} />
    </ScreenHeader>
  );
}
