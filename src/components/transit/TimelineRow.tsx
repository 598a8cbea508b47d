import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Text } from '../Text';

export interface TimelineRowProps {
  time?: ReactNode;
  /** The colour of the line above the node; null at the start of a ride. */
  colorAbove: string | null;
  /** The colour of the line below the node; null at the end of a ride. */
  colorBelow: string | null;
  /** `major` for a boarding or alighting stop, `minor` for a stop between, `current` for the vehicle's next stop. */
  node?: 'major' | 'minor' | 'current';
  children: ReactNode;
}

const NODE_SIZE = 14;
const LINE_WIDTH = 4;
/** From the top of a row to the centre of its node, which is the centre of a 28 pt first line. */
const NODE_CENTER = 14;

/** One row of a timeline: a time column, the line with an optional node, and the content. */
export function TimelineRow({ time, colorAbove, colorBelow, node, children }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.timeColumn}>
        {/* Gives the column the same width in every row, at any text size. */}
        <Text aria-hidden variant="bodyStrong" isTabular numberOfLines={1} style={styles.widthReference}>
          00:00 +00
        </Text>
        {time}
      </View>
      <View style={styles.lineColumn}>
        <View style={[styles.lineAbove, colorAbove !== null && { backgroundColor: colorAbove }]} />
        <View style={[styles.lineBelow, colorBelow !== null && { backgroundColor: colorBelow }]} />
        {node && <View style={[styles.node, styles[node], { borderColor: colorBelow ?? colorAbove ?? undefined }]} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  timeColumn: { maxWidth: '38%', paddingRight: SPACING.tiny },
  widthReference: { height: 0, opacity: 0 },
  lineColumn: { width: NODE_SIZE, alignItems: 'center' },
  lineAbove: { width: LINE_WIDTH, height: NODE_CENTER },
  lineBelow: { width: LINE_WIDTH, flexGrow: 1 },
  node: { position: 'absolute', borderRadius: RADIUS.capsule, backgroundColor: colors.background },
  major: { top: NODE_CENTER - NODE_SIZE / 2, width: NODE_SIZE, height: NODE_SIZE, borderWidth: 3 },
  minor: { top: NODE_CENTER - 5, width: 10, height: 10, borderWidth: 2 },
  current: { top: NODE_CENTER - 9, width: 18, height: 18, borderWidth: 3, backgroundColor: colors.accent },
  content: { flex: 1, paddingLeft: 14 },
}));
