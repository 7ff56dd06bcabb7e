import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="small" color="error" role="alert">
      {message}
    </AppText>
  );
}
