import { Gesture } from 'react-native-gesture-handler';

/** Reports the x of a tap or a horizontal drag. A vertical drag fails both and is left to the scroll view. */
export function createScrubGesture(
  onScrub: (x: number) => void,
  { isDragEnabled = true } = {},
) {
  const handleEvent = ({ x }: { x: number }) => onScrub(x);
  return Gesture.Race(
    Gesture.Pan()
      .enabled(isDragEnabled)
      .runOnJS(true)
      .activeOffsetX([-5, 5])
      .failOffsetY([-10, 10])
      .onStart(handleEvent)
      .onUpdate(handleEvent),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(handleEvent),
  );
}
