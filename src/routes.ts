import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SourcePhoto } from './services';

export type RootStackParams = {
  Home: undefined;
  SeriesDetail: { seriesId: string };
  ItemDetail: { itemId: string };
  Record: { photo: SourcePhoto; seriesName?: string };
  EditSeries: { seriesId: string };
  EditItem: { itemId: string };
  EditPull: { pullId: string };
  MovePull: { pullId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParams {}
  }
}
