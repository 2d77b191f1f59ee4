import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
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
        <ListRow {...rowProps} valueIcon={origin === 'watch' ? 'watch-outline' : undefined} />
      </SwipeableRow>
    </View>
  );
}
