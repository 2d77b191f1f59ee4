import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const MIN_TITLE_WIDTH = 92;

export interface AmountRowProps {
  leading: ReactNode;
  title: string;
  /** Empty for none. */
  subtitle: string;
  amount: string;
  isIncome?: boolean;
  /** A small icon after the subtitle. Its label is shown when there is no subtitle. */
  marker?: { icon: IconName; label: string };
  onPress: () => void;
}

/** Unlike the value of a `ListRow`, a long amount never breaks: it moves under the title. */
export function AmountRow(props: AmountRowProps): ReactElement {
  const { leading, title, subtitle, amount, isIncome = false, marker, onPress } = props;
  const titleBasis = useHasLargeText() ? 'auto' : MIN_TITLE_WIDTH;
  const detail = subtitle || marker?.label;
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, amount, marker?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-3">
          <View className="max-w-full grow" style={{ flexBasis: titleBasis }}>
            <Text numberOfLines={2}>{title}</Text>
          </View>
          <Text
            color={isIncome ? 'accent' : 'text'}
            weight={isIncome ? 'semibold' : 'medium'}
            isTabular
          >
            {amount}
          </Text>
        </View>
        {detail !== undefined && (
          <View className="flex-row items-center gap-1.5">
            <Text variant="detail" color="muted" numberOfLines={2} className="min-w-0 shrink">
              {detail}
            </Text>
            {marker && <Icon name={marker.icon} size={15} color="muted" />}
          </View>
        )}
      </View>
    </Touchable>
  );
}
