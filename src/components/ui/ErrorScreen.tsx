import type { ReactElement } from 'react';

import { Screen } from '@/components/navigation/Screen';
import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A full-screen failure with one action. It needs neither the database nor a navigator. */
export function ErrorScreen({ actionLabel, onAction, ...content }: Props): ReactElement {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState size="screen" color="warning" {...content} />
    </Screen>
  );
}
