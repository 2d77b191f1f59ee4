import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/context/appearance';

import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, title, subtitle, leading }: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.calories, false: colors.muted }}
          thumbColor={colors.onScrim}
        />
      }
    />
  );
}
