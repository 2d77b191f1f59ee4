import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/nutrition/forms/AmountSheet';
import { NewFoodSheet } from '@/components/nutrition/forms/NewFoodSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CatalogStatus, LookupResult } from '@/domain/foods';
import type { DatedMeal } from '@/domain/nutrition';

function CatalogNotice({ status }: { status: CatalogStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'found') return null;
  if (status === 'incomplete') return <Notice message={t('scanner.missingNutrients')} />;
  if (status === 'notFound') return <Notice message={t('scanner.notFound')} />;
  return (
    <Notice icon="cloud-offline" message={t('scanner.notFound')}>
      <Text variant="detail" color="muted">
        {t(`scanner.${status}`)}
      </Text>
    </Notice>
  );
}

interface Props extends DatedMeal {
  result: LookupResult;
  onLogged: () => void;
}

/** Asks for the amount of a saved food, or for whatever a new food still needs. */
export function LookupResultSheet({ result, ...sheetProps }: Props): ReactElement {
  if (result.status === 'saved') return <AmountSheet {...sheetProps} rankedFood={result.food} />;
  const notice = <CatalogNotice status={result.status} />;
  return <NewFoodSheet {...sheetProps} draft={result.draft} notice={notice} />;
}
