import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueView } from '../features/catalogue/catalogue-view';
import { DraftBanner } from '../features/record/draft-banner';
import { SettingsView } from '../features/settings/settings-view';
import { ShelvesView } from '../features/shelves/shelves-view';
import { StatsView } from '../features/stats/stats-view';
import { Screen } from '../ui/components/screen';
import { SegmentedControl } from '../ui/components/segmented-control';

const VIEW_NAMES = ['catalogue', 'shelves', 'stats', 'settings'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

const VIEWS: Record<ViewName, ComponentType> = {
  catalogue: CatalogueView,
  shelves: ShelvesView,
  stats: StatsView,
  settings: SettingsView,
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<ViewName>('catalogue');
  const ActiveView = VIEWS[viewName];
  const segments = VIEW_NAMES.map((value) => ({ value, label: t(`common.views.${value}`) }));
  return (
    <Screen
      title={t('common.appName')}
      leading="logo"
      hasFloatingButton={viewName === 'catalogue' || viewName === 'shelves'}
      footer={<SegmentedControl segments={segments} value={viewName} onChange={setViewName} />}
    >
      {viewName === 'catalogue' && <DraftBanner />}
      <ActiveView />
    </Screen>
  );
}
