import type {
  AccessibilityActionEvent,
  NativeSyntheticEvent,
} from 'react-native';

export type StepDirection = -1 | 1;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** By accessibility action name or keyboard key. */
const STEP_DIRECTIONS: Partial<Record<string, StepDirection>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface SliderOptions {
  label: string;
  valueText: string;
  fraction: number;
  onStep(direction: StepDirection): void;
}

/** Props that make a View adjustable by a screen reader and by the arrow keys. */
export function createSliderProps({
  label,
  valueText,
  fraction,
  onStep,
}: SliderOptions) {
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    onAccessibilityAction(event: AccessibilityActionEvent) {
      const direction = STEP_DIRECTIONS[event.nativeEvent.actionName];
      if (direction) onStep(direction);
    },
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const direction = STEP_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      onStep(direction);
    },
  } as const;
}
