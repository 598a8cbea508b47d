import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../theme/tokens';

/** Fades its children in when it mounts. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, MOTION.regular)), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
