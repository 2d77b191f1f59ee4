import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Puts a divider between its children. Long lists use `CardList` instead. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
