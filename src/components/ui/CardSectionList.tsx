import type { ReactElement, ReactNode, Ref } from 'react';
import { SectionList, View, type SectionListProps } from 'react-native';

import { SCREEN_PADDING } from '@/constants/layout';

import { CardSegment } from './CardSegment';

interface Props<Item, Section> extends Omit<SectionListProps<Item, Section>, 'renderItem'> {
  renderRow: (item: Item) => ReactNode;
  ref?: Ref<SectionList<Item, Section>>;
}

/** A virtualised list in which each section looks like one card. */
export function CardSectionList<Item, Section>({
  renderRow,
  ...listProps
}: Props<Item, Section>): ReactElement {
  return (
    <SectionList
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 }}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      renderSectionFooter={() => <View className="h-2" />}
      {...listProps}
    />
  );
}
