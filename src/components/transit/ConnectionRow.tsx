import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Connection } from '../../domain/timetable/types';
import { DividedList } from '../Divider';
import { Touchable } from '../Touchable';
import { ConnectionSummary, ConnectionSummarySkeleton } from './ConnectionSummary';
import { useConnectionTexts } from './useConnectionTexts';

interface ConnectionRowProps {
  connection: Connection;
  onPress(connection: Connection): void;
}

export function ConnectionRow({ connection, onPress }: ConnectionRowProps): ReactElement {
  const { description } = useConnectionTexts(connection);
  return (
    <Touchable
      testID="connection"
      accessibilityLabel={description}
      onPress={() => onPress(connection)}
      style={styles.row}
    >
      <ConnectionSummary connection={connection} />
    </Touchable>
  );
}

export function ConnectionRowSkeletons({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <DividedList>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <ConnectionSummarySkeleton />
        </View>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
