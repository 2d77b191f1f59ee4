import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportAction } from '@/components/export/ExportAction';
import { ExportContents } from '@/components/export/ExportContents';
import { FormatOptions } from '@/components/export/FormatOptions';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { ExportFormat } from '@/domain/export/formats';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('csv');
  return (
    <Screen
      header={<ScreenHeader title={t('dataExport.title')} />}
      footer={<ExportAction format={format} />}
    >
      <Section title={t('dataExport.format')}>
        <FormatOptions value={format} onChange={setFormat} />
      </Section>
      <Section title={t('dataExport.contents')} footnote={t('dataExport.contentsNote')}>
        <ExportContents />
      </Section>
    </Screen>
  );
}
