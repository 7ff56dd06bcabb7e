import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALE } from '@/constants/design';

/** Fits "at 1000.00 km" and both lines. */
const WIDTH = 92;
const HEIGHT = 34;

interface CursorReadoutProps {
  unit: string;
  /** Null until the chart is touched. */
  texts: { value: string; position: string } | null;
}

/** Its size does not depend on its text, so the chart below does not move under the finger. */
export function CursorReadout({ unit, texts }: CursorReadoutProps) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.text);
  const size = { minWidth: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View style={[styles.readout, size]}>
      {texts ? (
        <>
          <AppText variant="strong">{texts.value}</AppText>
          <AppText variant="caption" color="textMuted">
            {texts.position}
          </AppText>
        </>
      ) : (
        <AppText variant="small" color="textMuted">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-end', justifyContent: 'center' },
});
