import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EditItemScreen } from '../features/items/edit-item-screen';
import { EditPullScreen } from '../features/items/edit-pull-screen';
import { ItemDetailScreen } from '../features/items/item-detail-screen';
import { MovePullScreen } from '../features/items/move-pull-screen';
import { RecordScreen } from '../features/record/record-screen';
import { EditSeriesScreen } from '../features/series/edit-series-screen';
import { SeriesDetailScreen } from '../features/series/series-detail-screen';
import { TraceScreen } from '../features/trace/trace-screen';
import { ShelfEditorScreen } from '../features/shelves/shelf-editor-screen';
import { BackgroundPickerScreen } from '../features/shelves/background-picker-screen';
import { ShelfItemPickerScreen } from '../features/shelves/shelf-item-picker-screen';
import { DuplicatesScreen } from '../features/trades/duplicates-screen';
import { TradeCardScreen } from '../features/trades/trade-card-screen';
import { JournalScreen } from '../features/journal/journal-screen';
import type { RootStackParams } from '../routes';
import { useAppTheme } from '../ui/theme';
import { HomeScreen } from './home-screen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const { dark, colors } = useAppTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        {/* On iOS 26 the back swipe covers the whole screen and would cancel a drag. */}
        <Stack.Screen
          name="ShelfEditor"
          component={ShelfEditorScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
        <Stack.Screen name="TradeCard" component={TradeCardScreen} />
        <Stack.Screen name="Journal" component={JournalScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Record" component={RecordScreen} />
          <Stack.Screen name="CutoutReview" component={RecordScreen} />
          <Stack.Screen name="EditSeries" component={EditSeriesScreen} />
          <Stack.Screen name="EditItem" component={EditItemScreen} />
          <Stack.Screen name="EditPull" component={EditPullScreen} />
          <Stack.Screen name="MovePull" component={MovePullScreen} />
          <Stack.Screen
            name="Trace"
            component={TraceScreen}
            options={{ presentation: 'fullScreenModal', gestureEnabled: false }}
          />
          <Stack.Screen name="BackgroundPicker" component={BackgroundPickerScreen} />
          <Stack.Screen name="ShelfItemPicker" component={ShelfItemPickerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
