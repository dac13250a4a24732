import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MissingKind } from '../../data/missing-kinds';
import { AccentBadge } from '../../ui/components/badges';
import { Caption } from '../../ui/components/caption';
import { GridCard, GridCardTitle } from '../../ui/components/grid';
import { layout, useAppTheme } from '../../ui/theme';

function EmptyCapsule({ color }: { color: string }): ReactElement {
  return (
    <View style={[layout.fill, layout.center]}>
      <Svg
        width="60%"
        height="60%"
        viewBox="0 0 100 100"
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        aria-hidden
      >
        <Circle cx={50} cy={50} r={45} strokeDasharray="1 7.08" />
        <Path
          d="M5 50a45 45 0 0 0 90 0z"
          fill={color}
          fillOpacity={0.14}
          strokeLinejoin="round"
          transform="rotate(-18 50 50)"
        />
      </Svg>
    </View>
  );
}

export function MissingKindCard({
  kind,
  onPress,
}: {
  kind: MissingKind | null;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <GridCard
      image={<EmptyCapsule color={kind?.isOnWishlist ? colors.primary : colors.outline} />}
      onPress={onPress}
    >
      <GridCardTitle>{kind?.name ?? t('series.missing')}</GridCardTitle>
      {kind?.isOnWishlist ? (
        <View style={layout.row}>
          <AccentBadge label={t('series.wishlist')} />
        </View>
      ) : (
        <Caption>{kind ? t('series.missing') : t('series.nameMissingHint')}</Caption>
      )}
    </GridCard>
  );
}
