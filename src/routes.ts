import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from './domain/periods';
import type { SourcePhoto, Subject } from './services';

/** The parameter through which Trace returns its result to the form that opened it. */
interface TraceResultParams {
  tracedSubjects?: Subject[];
}

export type RootStackParams = {
  Home: undefined;
  SeriesDetail: { seriesId: string };
  ItemDetail: { itemId: string };
  Record: { photo: SourcePhoto; seriesName?: string } & TraceResultParams;
  CutoutReview: { photo: SourcePhoto; seriesName?: string } & TraceResultParams;
  /** With `itemId`, one traced toy becomes that item's main photo. With `returnTo`, several may be traced. */
  Trace: { photoPath: string } & ({ itemId: string } | { returnTo: 'Record' | 'CutoutReview' });
  ShelfEditor: { shelfId: string };
  BackgroundPicker: { shelfId: string };
  ShelfItemPicker: { shelfId: string };
  Duplicates: undefined;
  TradeCard: undefined;
  Journal: { period: Period };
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
