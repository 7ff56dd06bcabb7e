import { DeleteDialog, DELETION_TEXTS } from '@/app/account/DeleteDialog';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { useDialog } from '@/hooks/useDialog';
import { useGetAccountStatusQuery } from '@/lib/store/accountEndpoints';

export function DeleteGroup() {
  const { showDialog } = useDialog();
  const { data: status } = useGetAccountStatusQuery();
  if (!status) return null;
  const texts = DELETION_TEXTS[status.identity ? 'account' : 'guest'];
  const isAppleAccount = status.identity?.providerId === 'apple.com';
  return (
    <RowGroup
      title="Your data"
      footnote={`To keep a copy, export your rides first. Workouts in your health app stay there.${isAppleAccount ? ' Apple asks you to sign in once more.' : ''}`}
    >
      <Row
        icon="delete-forever-outline"
        label={texts.label}
        isDestructive
        onPress={() => showDialog(<DeleteDialog texts={texts} />)}
      />
    </RowGroup>
  );
}
