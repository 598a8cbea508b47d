import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { LineBadge } from '../../components/transit/LineBadge';

interface AffectedLinesProps {
  lines: string[];
  /** Further lines are shown as a count. */
  maxBadgeCount?: number;
}

export function AffectedLines({ lines, maxBadgeCount = lines.length }: AffectedLinesProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View style={styles.badges}>
      {lines.slice(0, maxBadgeCount).map((line) => (
        <LineBadge key={line} mode="train" line={line} />
      ))}
      {lines.length > maxBadgeCount && (
        <Text variant="label" color="secondaryText">{`+${lines.length - maxBadgeCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
