import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import type { PlacedItem } from '../../../data/placements';
import { getCenter } from '../../../domain/placement';
import type { ToyShape } from '../../../domain/toy-shape';
import { useFormatter } from '../../../ui/hooks/use-formatter';
import { PLACEMENT_ACTIONS, type PlacementActionName } from './placement-actions';
import type { EditPlacements } from './use-placement-editor';

interface PlacementTargetProps {
  placement: PlacedItem;
  shape: ToyShape;
  pointsPerUnit: number;
  editPlacements: EditPlacements;
  onSelect(id: string): void;
}

const ACTION_NAMES = Object.keys(PLACEMENT_ACTIONS) as PlacementActionName[];

/** An invisible view over a toy, because a screen reader cannot see into the canvas. */
export const PlacementTarget = memo(function PlacementTarget({
  placement,
  shape,
  pointsPerUnit,
  editPlacements,
  onSelect,
}: PlacementTargetProps): ReactElement {
  const { t } = useTranslation();
  const { formatItemName } = useFormatter();
  const center = getCenter(placement);
  const width = shape.width * placement.scale * pointsPerUnit;
  const height = shape.height * placement.scale * pointsPerUnit;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const name = ACTION_NAMES.find((actionName) => actionName === nativeEvent.actionName);
    onSelect(placement.id);
    if (name) editPlacements((placements) => PLACEMENT_ACTIONS[name](placements, placement.id));
  }

  return (
    <View
      testID="placement"
      accessible
      role="img"
      aria-label={formatItemName(placement)}
      accessibilityActions={[
        { name: 'activate' },
        ...ACTION_NAMES.map((name) => ({ name, label: t(`shelves.actions.${name}`) })),
      ]}
      onAccessibilityAction={handleAction}
      style={{
        position: 'absolute',
        left: center.x * pointsPerUnit - width / 2,
        top: center.y * pointsPerUnit - height / 2,
        width,
        height,
        transform: [{ rotate: `${placement.rotation}rad` }],
      }}
    />
  );
});
