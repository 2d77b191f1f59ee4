import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export/formats';

const FORMAT_ICONS = { csv: 'grid', json: 'code-slash' } as const;

interface Props {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatOptions({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function renderOption(format: ExportFormat): ReactElement {
    const isSelected = format === value;
    const color = isSelected ? 'calories' : 'muted';
    const title = t(`dataExport.formats.${format}.title`);
    const description = t(`dataExport.formats.${format}.description`);
    const checkIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
    return (
      <Touchable
        key={format}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={title}
        accessibilityHint={description}
        onPress={() => onChange(format)}
      >
        <ListRow
          title={title}
          subtitle={description}
          leading={<IconBadge icon={FORMAT_ICONS[format]} color={color} />}
          trailing={<Icon name={checkIcon} color={color} size={28} />}
        />
      </Touchable>
    );
  }

  return (
    <Card padding="rows">
      <View role="radiogroup" accessibilityLabel={t('dataExport.format')}>
        <DividedList>{EXPORT_FORMATS.map(renderOption)}</DividedList>
      </View>
    </Card>
  );
}
