import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 30;
const RISE_PX = 8;

interface RevealProps {
  order?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades a block in as it rises into place. */
export function Reveal({ order = 0, style, children }: RevealProps): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withDelay(order * STAGGER_MS, withTiming(1, { duration: 160 }))), [order, shown]);
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE_PX }],
  }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
