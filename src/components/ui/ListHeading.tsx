import type { ReactElement } from 'react';

import { Text } from './Text';

/** The caption above the rows of a virtualised list, which a `Section` cannot wrap. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" role="heading" className="py-2">
      {title}
    </Text>
  );
}
