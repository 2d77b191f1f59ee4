import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  /** Precedes `value`, so that the values of a list stay aligned. */
  valueIcon?: IconName;
  /** Follows `value` in smaller text. */
  unit?: string;
  leading?: ReactNode;
  /** Inside the row's target, so it must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2';

export function ListRow(props: Props): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    value,
    valueColor,
    valueIcon,
    unit,
    leading,
    trailing,
    hasChevron,
    onPress,
  } = props;
  // The value then moves under a long title, which would otherwise break within a word.
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      <View className={`flex-1 flex-row items-center gap-x-3 ${hasLargeText ? 'flex-wrap' : ''}`}>
        <View className={hasLargeText ? 'max-w-full grow' : 'flex-1'}>
          <Text color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {valueIcon && <Icon name={valueIcon} size={16} color="muted" />}
        {value !== undefined && (
          <Text
            color={valueColor}
            isTabular
            className={hasLargeText ? 'max-w-full' : 'max-w-[60%] text-right'}
          >
            {value}
            {unit !== undefined && <Text variant="detail" color="muted">{` ${unit}`}</Text>}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;

  const valueText = unit ? `${value} ${unit}` : value;
  const accessibilityLabel = [title, subtitle, valueText].filter(Boolean).join(', ');
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={ROW_CLASS}
    >
      {content}
    </Touchable>
  );
}
