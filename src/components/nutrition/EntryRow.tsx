import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import type { Origin } from '@/domain/rows';

interface Props extends ComponentProps<typeof ListRow> {
  origin: Origin;
  onDelete: () => void;
}

/** A logged food or drink in its card. */
export function EntryRow({ origin, onDelete, ...rowProps }: Props): ReactElement {
  return (
    <View>
      <Divider />
      <SwipeableRow onDelete={onDelete}>
        <ListRow
          {...rowProps}
          trailing={origin === 'watch' && <Icon name="watch-outline" size={16} color="muted" />}
        />
      </SwipeableRow>
    </View>
  );
}
