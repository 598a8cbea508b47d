import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import type { OpenedConnection } from '../../domain/profile/types';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { getExpectedArrival } from '../../domain/timetable/delay';
import { findNextStop, isInProgress } from '../../domain/timetable/progress';
import { getRides } from '../../domain/timetable/rides';
import { getConnectionProblem } from '../../domain/timetable/transfers';
import { useRefreshedConnection } from '../../hooks/queries/useRefreshedConnection';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissOpenedConnections } from '../../store/openedConnectionsSlice';
import { SIZE, SPACING } from '../../theme/tokens';

function ProgressCard({
  opened,
  now,
  onDismiss,
}: {
  opened: OpenedConnection;
  now: Date;
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation(['home', 'connection', 'transit']);
  const navigation = useNavigation();
  const { connection, fetchedAt } = useRefreshedConnection(opened);
  const nextStop = findNextStop(connection, now);
  const problem = getConnectionProblem(connection);
  const title = t('activeConnection', { destination: opened.destination.name });
  const progress = nextStop
    ? t('activeNextStop', { stop: nextStop.name, time: formatZurichTime(nextStop.time) })
    : t('connection:arriveAt', { time: formatZurichTime(getExpectedArrival(connection)) });
  const problemText = problem && t(`transit:${problem}`);
  return (
    <View style={styles.container}>
      <Card
        variant="compact"
        accessibilityLabel={[title, progress, problemText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ConnectionDetail', { ...opened, connection, fetchedAt })}
        style={styles.card}
      >
        <Thumbnail icon={nextStop ? getRides(connection)[nextStop.rideIndex].mode : 'walk'} />
        <View style={styles.texts}>
          <Text variant="secondaryStrong">{title}</Text>
          <Text variant="footnote" color="secondaryText">
            {progress}
          </Text>
          {problemText && (
            <IconText icon="warning" color="danger">
              {problemText}
            </IconText>
          )}
        </View>
      </Card>
      <IconButton
        icon="close"
        color="secondaryText"
        accessibilityLabel={t('dismissActiveConnection')}
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </View>
  );
}

/** The most recently opened connection that is in progress. */
export function ActiveConnectionCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useCurrentMinute();
  const inProgress = useAppSelector((state) => state.openedConnections).filter(({ connection }) =>
    isInProgress(connection, now),
  );
  if (inProgress.length === 0) return null;
  // The alternatives that the rider compared go too; otherwise the next of them would appear.
  const dismissAll = (): void =>
    void dispatch(dismissOpenedConnections(inProgress.map(({ connection }) => connection.id)));
  return <ProgressCard opened={inProgress[0]} now={now} onDismiss={dismissAll} />;
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  card: { paddingRight: SIZE.touchTarget + SPACING.tiny },
  texts: { flex: 1 },
  dismissButton: { position: 'absolute', right: SPACING.tiny },
});
