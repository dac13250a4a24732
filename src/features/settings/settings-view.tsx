import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../ui/theme';
import { DataPanel } from './data-panel';
import { MoneyPanel } from './money-panel';
import { RaritiesPanel } from './rarities-panel';

export function SettingsView(): ReactElement {
  return (
    <ScrollView contentContainerStyle={layout.content}>
      <MoneyPanel />
      <RaritiesPanel />
      <DataPanel />
    </ScrollView>
  );
}
