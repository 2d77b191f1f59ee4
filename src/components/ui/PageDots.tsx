import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.pageOf', { page: pageIndex + 1, pageCount })}
      className="flex-row justify-center gap-1.5"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === pageIndex ? 'w-4 bg-accent' : 'w-1.5 bg-muted opacity-40'}`}
        />
      ))}
    </View>
  );
}
