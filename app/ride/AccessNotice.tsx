import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function AccessNotice({ problem }: { problem: NoticeProps }) {
  const { location } = useServices();
  const { runAction } = useAction();
  return (
    <Notice
      {...problem}
      action={{
        label: 'Open Settings',
        onPress: () => runAction(() => location.openSettings()),
      }}
    />
  );
}
