import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/typography';
import { useIsOnboardingComplete } from '@/hooks/onboarding/useOnboarding';

import { goBack } from './goBack';

interface Props extends PropsWithChildren {
  title?: string;
  onBack?: () => void;
}

/** The back button and title of a pushed screen, with `children` as its actions. */
export function ScreenHeader({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnboardingComplete = useIsOnboardingComplete();

  function leaveScreen(): void {
    // Before onboarding, a deep link cannot fall back to Today.
    if (isOnboardingComplete || router.canGoBack()) goBack();
    else router.replace('/onboarding');
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3.5">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? leaveScreen}
      />
      <View className="flex-1 py-2">
        {title !== undefined && (
          <Text
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
