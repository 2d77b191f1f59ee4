import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/profile';
import { useProfile, useUpdateProfile } from '@/hooks/settings/useProfile';

import { ThemeTiles } from './ThemeTiles';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <Section title={t('settings.language')}>
        <SegmentedControl
          accessibilityLabel={t('settings.language')}
          options={LANGUAGES}
          getLabel={(language) => LANGUAGE_NAMES[language]}
          value={profile.language}
          onChange={(language) => updateProfile({ language })}
        />
      </Section>
      <Section title={t('settings.appearance')}>
        <ThemeTiles value={profile.theme} onChange={(theme) => updateProfile({ theme })} />
      </Section>
    </>
  );
}
