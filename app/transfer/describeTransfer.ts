import type { NoticeProps } from '@/components/ui/Notice';
import { formatCount, formatNumber } from '@/lib/text/quantities';
import type { ImportProgress, TransferProgress } from '@/types/files';

export const formatPercentage = ({ completedFraction }: TransferProgress) =>
  `${Math.floor(completedFraction * 100)} %`;

export const formatFileSize = (byteCount: number) =>
  byteCount < 999_000
    ? `${Math.ceil(byteCount / 1000)} kB`
    : `${formatNumber(byteCount / 1e6, 1)} MB`;

const RESUME_HINT =
  'Rides imported so far are kept. Choose the same files again to add the rest.';

export function describeImport(progress: ImportProgress): NoticeProps {
  const { status, importedCount, duplicateCount, skippedCount } = progress;
  if (status === 'failed') {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      title: 'The import stopped',
      message: `${progress.failureMessage} ${RESUME_HINT}`,
    };
  }
  if (status === 'cancelled') {
    return {
      icon: 'stop-circle-outline',
      tone: 'warning',
      title: 'Import cancelled',
      message: RESUME_HINT,
    };
  }
  const message =
    skippedCount > 0
      ? 'See below for what was skipped, and why.'
      : 'Every ride in these files is in your log.';
  if (importedCount > 0) {
    return {
      icon: 'check-circle-outline',
      tone: 'success',
      title: `${formatCount(importedCount, 'ride')} imported`,
      message,
    };
  }
  return duplicateCount > 0
    ? { icon: 'check-all', tone: 'accent', title: 'No new rides', message }
    : {
        icon: 'file-alert-outline',
        tone: 'warning',
        title: 'Nothing imported',
        message,
      };
}
