import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/components/empty-state';

export function ShelvesView(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState message={t('shelves.empty')} />;
}
