import { AppText } from '@/components/ui/AppText';

export function ErrorText({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <AppText variant="small" color="error" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
