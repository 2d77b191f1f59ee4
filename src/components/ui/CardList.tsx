import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { CardSegment } from './CardSegment';

interface Props<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list whose rows look like one card. */
export function CardList<Item>({ renderRow, ...listProps }: Props<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-6 pt-1"
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={listProps.data.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      {...listProps}
    />
  );
}
