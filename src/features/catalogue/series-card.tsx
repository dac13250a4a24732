import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SeriesEntry } from '../../data/catalogue';
import { isComplete } from '../../domain/completion';
import { BadgeCorner, CompleteBadge } from '../../ui/components/badges';
import { Capsule } from '../../ui/components/capsule';
import { CompletionBar } from '../../ui/components/completion-bar';
import { GridCard, GridCardTitle } from '../../ui/components/grid';
import { Photo } from '../../ui/components/photo';
import { layout, useAppTheme } from '../../ui/theme';

function Cover({ series }: { series: SeriesEntry }): ReactElement {
  const { colors } = useAppTheme();
  if (series.coverPhotoPath === null) {
    return (
      <View style={[layout.fill, layout.center, { backgroundColor: colors.surfaceVariant }]}>
        <Capsule size={72} />
      </View>
    );
  }
  return (
    <>
      <Photo photoPath={series.coverPhotoPath} style={layout.fill} />
      {isComplete(series) && (
        <BadgeCorner>
          <CompleteBadge />
        </BadgeCorner>
      )}
    </>
  );
}

export const SeriesCard = memo(function SeriesCard({
  series,
}: {
  series: SeriesEntry;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <GridCard
      image={<Cover series={series} />}
      onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
    >
      <GridCardTitle>{series.name}</GridCardTitle>
      <CompletionBar counts={series} />
    </GridCard>
  );
});
