import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onToggle(): void;
  /** For a chip above the map. */
  isFloating?: boolean;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
}

export function Chip({ label, icon, isSelected, onToggle, isFloating, isIconOnly }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
      style={[styles.chip, isFloating && styles.floating, isIconOnly && styles.iconOnly, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={isIconOnly ? 20 : SIZE.smallIcon} color={color} />}
      {!isIconOnly && (
        <Text variant="label" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen and starts at the page margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  floating: { backgroundColor: colors.surface, boxShadow: SHADOW.floating },
  iconOnly: { width: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: 0 },
  selected: { backgroundColor: colors.text },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6, paddingHorizontal: SPACING.page, paddingVertical: SPACING.medium },
}));
