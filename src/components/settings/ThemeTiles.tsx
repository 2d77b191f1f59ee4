import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { SHADOWS } from '@/constants/layout';
import { THEMES, type Theme } from '@/domain/profile';

const THEME_ICONS: Record<Theme, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

interface Props {
  value: Theme;
  onChange: (theme: Theme) => void;
}

export function ThemeTiles({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('settings.appearance')}
      className="flex-row gap-2"
    >
      {THEMES.map((theme) => {
        const isSelected = theme === value;
        const color = isSelected ? 'accent' : 'text';
        const stateClass = isSelected ? 'border-accent bg-accentTint' : 'border-border bg-surface';
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t(`settings.themes.${theme}`)}
            onPress={() => onChange(theme)}
            className={`flex-1 items-center gap-1 rounded-card border py-3.5 ${stateClass}`}
            style={SHADOWS.card}
          >
            <Icon name={THEME_ICONS[theme]} size={24} color={color} />
            <Text variant="label" color={color}>
              {t(`settings.themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
