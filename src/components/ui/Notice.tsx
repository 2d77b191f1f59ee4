import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle', color: 'muted', backgroundClass: 'bg-field' },
  warning: { icon: 'warning', color: 'warning', backgroundClass: 'bg-field' },
  error: { icon: 'alert-circle', color: 'danger', backgroundClass: 'bg-dangerTint' },
} as const;

interface Props extends PropsWithChildren {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** An inline hint or failure, with `children` as its action. */
export function Notice({ message, tone = 'info', icon, children }: Props): ReactElement {
  const style = TONES[tone];
  return (
    <View className={`flex-row gap-2 rounded-control p-3 ${style.backgroundClass}`}>
      <Icon name={icon ?? style.icon} color={style.color} size={18} />
      <View className="flex-1 items-start">
        <Text variant="detail" role={tone === 'info' ? undefined : 'alert'}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
