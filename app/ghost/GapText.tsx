import { AppText, type TextVariant } from '@/components/ui/AppText';
import { describeGap } from '@/lib/text/ghostGap';

const POSITION_COLORS = {
  ahead: 'success',
  behind: 'error',
  level: 'text',
} as const;

export function GapText({
  gapS,
  variant,
}: {
  gapS: number;
  variant: TextVariant;
}) {
  const { value, position } = describeGap(gapS);
  return (
    <AppText variant={variant} color={POSITION_COLORS[position]}>
      {value} {position}
    </AppText>
  );
}
