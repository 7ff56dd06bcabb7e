import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useState } from 'react';

import { createSliderProps } from '@/components/charts/createSliderProps';
import type { StepDirection } from '@/components/charts/createSliderProps';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { clamp } from '@/lib/analysis/numeric';

export type TrimHandleName = 'start' | 'end';

export const GRIP_WIDTH = 20;
const LABELS = { start: 'Start of ride', end: 'End of ride' };

export interface TrimCallbacks {
  onChange(handle: TrimHandleName, fraction: number): void;
  onStep(handle: TrimHandleName, direction: StepDirection): void;
}

interface Props extends TrimCallbacks {
  name: TrimHandleName;
  fraction: number;
  otherFraction: number;
  valueText: string;
  trackWidth: number;
}

export function TrimHandle({
  name,
  fraction,
  otherFraction,
  valueText,
  trackWidth,
  onChange,
  onStep,
}: Props) {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const dragOriginX = useSharedValue(0);
  const isStart = name === 'start';

  // absoluteX, because translationX omits the movement before the gesture activates.
  const moveHandle = ({ absoluteX }: { absoluteX: number }) => {
    const [min, max] = isStart ? [0, otherFraction] : [otherFraction, 1];
    onChange(
      name,
      clamp((absoluteX - dragOriginX.get()) / trackWidth, min, max),
    );
  };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX }) => {
      dragOriginX.set(absoluteX - fraction * trackWidth);
      setIsPressed(true);
    })
    .onStart(moveHandle)
    .onUpdate(moveHandle)
    .onFinalize(() => setIsPressed(false));

  // The touch target is centred on the grip, and moves outwards rather than overlap the other one.
  const innerReach = Math.min(
    (MIN_TOUCH_SIZE - GRIP_WIDTH) / 2,
    (Math.abs(otherFraction - fraction) * trackWidth) / 2,
  );
  const edgeX = GRIP_WIDTH + fraction * trackWidth;
  const targetX = isStart
    ? edgeX + innerReach - MIN_TOUCH_SIZE
    : edgeX - innerReach;
  const gripX = isStart ? edgeX - GRIP_WIDTH : edgeX;

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createSliderProps({
          label: LABELS[name],
          valueText,
          fraction,
          onStep: (direction) => onStep(name, direction),
        })}
        style={[styles.target, { left: targetX }]}
      >
        <View
          style={[
            styles.grip,
            styles[name],
            { left: gripX - targetX, backgroundColor: colors.accent },
          ]}
        >
          <View
            style={[
              styles.notch,
              { height: isPressed ? 44 : 24, backgroundColor: colors.onAccent },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE },
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: {
    borderTopLeftRadius: RADIUS.icon,
    borderBottomLeftRadius: RADIUS.icon,
  },
  end: {
    borderTopRightRadius: RADIUS.icon,
    borderBottomRightRadius: RADIUS.icon,
  },
  notch: { width: 4, borderRadius: 2 },
});
