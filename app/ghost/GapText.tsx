import { AppText, type TextVariant } from '@/components/ui/AppText';
import { describeGap } from '@/lib/text/ghostGap';

export function GapText({
  gapS,
  variant,
}: {
  gapS: number;
  variant: TextVariant;
}) {
  const { text, color } = describeGap(gapS);
  return (
    <AppText variant={variant} color={color}>
      {text}
    </AppText>
  );
}
