import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '@/constants/layout';
import { useColors } from '@/context/appearance';

const PADDING_CLASSES = { all: 'p-4', rows: 'px-4 py-1', none: '' };
const INNER_RADIUS = 15;

interface Props extends PropsWithChildren {
  /** "rows" suits children that bring their own vertical padding. */
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
}

export function Card({ padding = 'all', className = '', children }: Props): ReactElement {
  const { cardTop, cardBottom } = useColors();
  return (
    <View
      className={`rounded-card border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`}
      style={SHADOWS.card}
    >
      <LinearGradient
        colors={[cardTop, cardBottom]}
        style={[StyleSheet.absoluteFill, { borderRadius: INNER_RADIUS }]}
      />
      {children}
    </View>
  );
}
