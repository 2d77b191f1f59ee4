import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  getLabel,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  // Equal widths, unless a long label may need more than its share.
  const widthClass = options.length > 3 || hasLargeText ? 'flex-auto' : 'flex-1';
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className="flex-row rounded-control bg-field"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={getLabel(option)}
            onPress={() => onChange(option)}
            className={`p-[3px] ${widthClass}`}
          >
            <View
              // Android drops the radius of a flattened view that later gets a background.
              collapsable={false}
              className={`grow items-center justify-center rounded-[11px] px-0.5 ${isSelected ? 'bg-selectedSegment' : 'bg-transparent'}`}
              style={isSelected && SHADOWS.control}
            >
              <Text
                variant={isCompact ? 'detail' : 'label'}
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
