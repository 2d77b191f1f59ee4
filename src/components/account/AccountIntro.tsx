import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepHeading } from '@/components/onboarding/StepHeading';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';

import { BackupScopeCard } from './BackupScopeCard';

export function AccountIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('account.intro.title')} message={t('account.intro.message')}>
        <View className="flex-row items-center gap-2">
          <IconBadge icon="phone-portrait" color="water" size={56} />
          <Icon name="ellipsis-horizontal" color="muted" />
          <IconBadge icon="cloud-done" color="calories" size={84} />
          <Icon name="ellipsis-horizontal" color="muted" />
          <IconBadge icon="phone-portrait" color="steps" size={56} />
        </View>
      </StepHeading>
      <BackupScopeCard />
    </>
  );
}
