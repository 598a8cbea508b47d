import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ride } from '../../domain/timetable/types';
import { Text } from '../Text';
import { LineBadge } from './LineBadge';

/** A ride's line badge and direction, followed by `children`. */
export function RideDirection({ ride, children }: { ride: Ride; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('transit');
  return (
    <View style={styles.row}>
      <LineBadge mode={ride.mode} line={ride.line} isCancelled={ride.cancelled} />
      {ride.direction !== '' && (
        <Text variant="secondary" isStruckThrough={ride.cancelled} style={styles.direction}>
          {t('direction', { direction: ride.direction })}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: 6, rowGap: 2 },
  direction: { flexShrink: 1 },
});
