import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { options, value, onChange, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <View style={[styles.capsule, option.value === value && styles.selectedCapsule]}>
            <Text variant="label" color={option.value === value ? 'text' : 'secondaryText'}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.hero, backgroundColor: colors.fill },
  segment: { flexGrow: 1, minHeight: SIZE.touchTarget, padding: TRACK_PADDING },
  capsule: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.capsule,
  },
  selectedCapsule: { backgroundColor: colors.thumb, boxShadow: SHADOW.thumb },
}));
