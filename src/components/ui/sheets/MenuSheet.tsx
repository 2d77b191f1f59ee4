import type { ReactElement } from 'react';

import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { useCurrentSheet } from '@/context/sheets';

import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

/** A short list of actions or options. Choosing one closes the sheet. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: readonly MenuItem[];
}): ReactElement {
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={title}>
      <DividedList>
        {items.map(({ label, description, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
            trailing={isSelected && <Icon name="checkmark" color="accent" />}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
