import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

import { AccountIntro } from './AccountIntro';
import { SignInButtons } from './SignInButtons';

export function SignedOutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.title')} />} footer={<SignInButtons />}>
      <AccountIntro />
    </Screen>
  );
}
