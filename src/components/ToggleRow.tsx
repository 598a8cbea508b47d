import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION, RADIUS, SHADOW } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 16;
const TRACK_PADDING = 2;

function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION.fast) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]}>
        {isOn && <Icon name="checkmark" size={16} />}
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<Toggle isOn={isOn} />}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.text },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.onMode,
    boxShadow: SHADOW.thumb,
  },
  activeThumb: { backgroundColor: colors.background },
}));
