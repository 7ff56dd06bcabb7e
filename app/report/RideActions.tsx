import { useNavigation } from '@react-navigation/native';

import { SaveToHealthRow } from '@/app/health/SaveToHealthRow';
import { ExportRideRow } from '@/app/transfer/ExportRideRow';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { InputDialog } from '@/components/ui/InputDialog';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { useDialog } from '@/hooks/useDialog';
import { MIN_TRIM_SPAN } from '@/lib/analysis/trimRange';
import { rideNameSchema } from '@/lib/contracts/inputs';
import {
  useDeleteRideMutation,
  useRenameRideMutation,
  useSetRideExcludedMutation,
} from '@/lib/store/rideEndpoints';
import type { Ride } from '@/types/ride';

const RANKING_OPTIONS = {
  included: {
    label: 'Counted',
    description: 'This ride can set bests and climb times.',
  },
  excluded: {
    label: 'Left out',
    description:
      'For an e-bike or a fast group. It still counts in your weeks.',
  },
};

/** The frequent actions, for the header. */
export function EditButtons({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const [renameRide] = useRenameRideMutation();
  const renameDialog = (
    <InputDialog
      title="Rename ride"
      icon="pencil-outline"
      field={{ label: 'Ride name' }}
      schema={rideNameSchema}
      initialText={ride.name}
      onSubmit={(name) => renameRide({ rideId: ride.id, name }).unwrap()}
    />
  );
  return (
    <>
      <Button
        label="Rename"
        icon="pencil-outline"
        isLabelHidden
        variant="onScreen"
        onPress={() => showDialog(renameDialog)}
      />
      {ride.fixCount > MIN_TRIM_SPAN && (
        <Button
          label="Trim"
          icon="content-cut"
          isLabelHidden
          variant="onScreen"
          onPress={() => navigation.navigate('Trim', { rideId: ride.id })}
        />
      )}
    </>
  );
}

export function RideActions({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const [deleteRide] = useDeleteRideMutation();
  const [setRideExcluded] = useSetRideExcludedMutation();

  async function deleteAndLeave() {
    await deleteRide(ride.id).unwrap();
    navigation.goBack();
  }

  const deleteDialog = (
    <ActionDialog
      icon="trash-can-outline"
      tone="error"
      title="Delete this ride?"
      // A leading right-to-left name would set the direction of the whole paragraph.
      message={`This erases “${ride.name}” and its route. It can’t be undone.`}
      actions={[
        {
          label: 'Delete ride',
          variant: 'destructive',
          onPress: deleteAndLeave,
        },
      ]}
    />
  );
  return (
    <RowGroup>
      <SaveToHealthRow rideId={ride.id} />
      <ExportRideRow ride={ride} />
      <ChoiceRow
        icon="podium"
        label="Bests and ranks"
        options={RANKING_OPTIONS}
        selectedValue={ride.isExcluded ? 'excluded' : 'included'}
        onSelect={(value) =>
          setRideExcluded({
            rideId: ride.id,
            isExcluded: value === 'excluded',
          }).unwrap()
        }
      />
      <Row
        icon="trash-can-outline"
        label="Delete"
        isDestructive
        onPress={() => showDialog(deleteDialog)}
      />
    </RowGroup>
  );
}
