import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from './domain/periods';
import type { FormDraft } from './domain/pull-form';
import type { SourcePhoto, Subject } from './services';

interface PullFormParams {
  /** Starts a new form. */
  photos?: SourcePhoto[];
  seriesName?: string;
  /** Resumes an unsaved form instead. */
  draft?: FormDraft;
  /** Set by Trace when it returns to the form. */
  tracedSubjects?: Subject[];
}

export type RootStackParams = {
  Home: undefined;
  SeriesDetail: { seriesId: string };
  ItemDetail: { itemId: string };
  /** Shows Bulk register for several `photos`. */
  Record: PullFormParams;
  CutoutReview: PullFormParams;
  /** With `itemId`, one traced toy becomes that item's main photo. With `returnTo`, several may be traced. */
  Trace: { photoPath: string } & ({ itemId: string } | { returnTo: 'Record' | 'CutoutReview' });
  ShelfEditor: { shelfId: string };
  BackgroundPicker: { shelfId: string };
  ShelfItemPicker: { shelfId: string };
  Duplicates: undefined;
  TradeCard: undefined;
  Journal: { period: Period };
  /** A null `seriesId` creates a series. */
  EditSeries: { seriesId: string | null };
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
