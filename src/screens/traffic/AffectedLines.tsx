import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { LineBadge } from '../../components/transit/LineBadge';
import { formatLineName } from '../../domain/vehicles/formatLineName';

interface AffectedLinesProps {
  lines: string[];
  /** Further lines are shown as a count. */
  maxBadgeCount?: number;
}

export function AffectedLines({ lines, maxBadgeCount = lines.length }: AffectedLinesProps): ReactElement | null {
  const lineNames = [...new Set(lines.map((line) => formatLineName(line, 'train')))];
  if (lineNames.length === 0) return null;
  return (
    <View style={styles.badges}>
      {lineNames.slice(0, maxBadgeCount).map((line) => (
        <LineBadge key={line} mode="train" line={line} />
      ))}
      {lineNames.length > maxBadgeCount && (
        <Text variant="label" color="secondaryText">{`+${lineNames.length - maxBadgeCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
