import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.55;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  accessibilityLabel: string;
  /** A card scales when pressed, and everything else dims. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: one screen-reader element with a role, a label and press feedback. */
export function Touchable({
  feedback = 'dim',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() =>
    feedback === 'scale'
      ? { transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }] }
      : { opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY) },
  );
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withTiming(1, MOTION.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, MOTION.regular))}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
