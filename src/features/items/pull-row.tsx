import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PullSummary } from '../../data/pulls';
import { NewPullBadge } from '../../ui/components/badges';
import { Capsule } from '../../ui/components/capsule';
import { Caption } from '../../ui/components/caption';
import { ListRow } from '../../ui/components/list-row';
import { Photo } from '../../ui/components/photo';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, radius } from '../../ui/theme';

export const PullRow = memo(function PullRow({ pull }: { pull: PullSummary }): ReactElement {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  return (
    <ListRow onPress={() => navigation.navigate('EditPull', { pullId: pull.id })}>
      {pull.photoPath === null ? (
        <View style={[layout.center, styles.photo]}>
          <Capsule size={28} />
        </View>
      ) : (
        <Photo photoPath={pull.photoPath} style={styles.photo} />
      )}
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <Text variant="bodyLarge">{formatDate(pull.date)}</Text>
          {pull.isNew && <NewPullBadge />}
        </View>
        {pull.note !== '' && <Caption>{pull.note}</Caption>}
      </View>
      <Text variant="titleMedium">{formatMoney(pull.amount)}</Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: radius.sm } });
