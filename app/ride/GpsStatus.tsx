import { AccessNotice } from '@/app/ride/AccessNotice';
import { findAccessProblem } from '@/app/ride/accessProblems';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFixQuality, type FixQuality } from '@/hooks/useFixQuality';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useProfile } from '@/hooks/useProfile';
import { formatQuantity } from '@/lib/text/quantities';

const QUALITY_NOTICES: Record<FixQuality, NoticeProps> = {
  searching: {
    icon: 'signal-cellular-outline',
    tone: 'textMuted',
    title: 'Looking for GPS…',
    message: 'No need to wait for it.',
  },
  poor: {
    icon: 'signal-cellular-1',
    tone: 'warning',
    title: 'GPS is too weak',
    message: 'Move into the open for a signal that can be recorded.',
  },
  fair: {
    icon: 'signal-cellular-2',
    tone: 'success',
    title: 'GPS is fair',
    message: 'Good enough to start.',
  },
  good: {
    icon: 'signal-cellular-3',
    tone: 'success',
    title: 'GPS is good',
    message: 'Ready when you are.',
  },
};

function FixQualityNotice() {
  const { units } = useProfile();
  const { quality, accuracyM } = useFixQuality();
  const notice = QUALITY_NOTICES[quality];
  const accuracyText =
    accuracyM === null
      ? ''
      : `Within ${formatQuantity('elevation', accuracyM, units)}. `;
  return <Notice {...notice} message={accuracyText + notice.message} />;
}

export function GpsStatus() {
  const access = useLocationAccess();
  if (!access) return <Skeleton heights={[72]} />;
  if (access.permission === 'undetermined' && access.isServiceEnabled) {
    return (
      <Notice
        icon="crosshairs-gps"
        tone="accent"
        title="Your phone is all you need"
        message="Wheelwake asks for your location when you press Start."
      />
    );
  }
  const problem = findAccessProblem(access);
  return problem?.isBlocking ? (
    <AccessNotice problem={problem} />
  ) : (
    <FixQualityNotice />
  );
}
