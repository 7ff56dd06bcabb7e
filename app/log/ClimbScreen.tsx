import { AttemptList } from '@/app/log/AttemptList';
import { ClimbProfile } from '@/app/log/ClimbProfile';
import { LogProgressNotice } from '@/app/log/LogProgressNotice';
import { TrendCard } from '@/app/log/TrendCard';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { InputDialog } from '@/components/ui/InputDialog';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDialog } from '@/hooks/useDialog';
import { climbNameSchema } from '@/lib/contracts/inputs';
import {
  useGetClimbQuery,
  useRenameClimbMutation,
} from '@/lib/store/logEndpoints';
import type { SegmentSummary } from '@/types/log';
import type { StackScreenProps } from '@/types/navigation';

function RenameButton({ climb }: { climb: SegmentSummary }) {
  const { showDialog } = useDialog();
  const [renameClimb] = useRenameClimbMutation();
  const dialog = (
    <InputDialog
      title="Rename climb"
      icon="pencil-outline"
      field={{ label: 'Climb name' }}
      schema={climbNameSchema}
      initialText={climb.name ?? ''}
      onSubmit={(name) => renameClimb({ climbId: climb.id, name }).unwrap()}
    />
  );
  return (
    <Button
      label="Rename climb"
      icon="pencil-outline"
      isLabelHidden
      variant="onScreen"
      onPress={() => showDialog(dialog)}
    />
  );
}

export function ClimbScreen({ navigation, route }: StackScreenProps<'Climb'>) {
  const { climbId } = route.params;
  const { currentData: climb, isError, refetch } = useGetClimbQuery(climbId);
  const frameProps = { title: 'Climb', onBack: navigation.goBack };

  function renderPlaceholder() {
    if (isError)
      return (
        <LoadErrorState
          title="This climb couldn’t be opened"
          onRetry={refetch}
        />
      );
    if (climb === undefined) return <Skeleton heights={[120, 220, 220]} />;
    return (
      <EmptyState
        icon="slope-uphill"
        title="This climb has changed"
        message="The ride it was taken from was trimmed or deleted. If you have ridden it since, it is under Climbs in the Log."
      />
    );
  }

  if (!climb || isError)
    return <Screen {...frameProps}>{renderPlaceholder()}</Screen>;
  return (
    <ScreenFrame {...frameProps} trailing={<RenameButton climb={climb} />}>
      <AttemptList climbId={climbId}>
        <LogProgressNotice />
        <ClimbProfile climb={climb} />
        {climb.attemptCount > 1 && (
          <TrendCard title="Speed trend" subject={{ segmentId: climbId }} />
        )}
        <SectionTitle title="Attempts, fastest first" />
      </AttemptList>
    </ScreenFrame>
  );
}
