import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Position } from '../../../domain/geometry/position';
import { estimateWalk } from '../../../domain/sharedMobility/estimateWalk';
import { isOutdated } from '../../../domain/sharedMobility/isOutdated';
import type { SharingStation } from '../../../domain/sharedMobility/types';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { SheetHeader } from '../sheet/SheetHeader';
import { getStationSymbol } from './getStationSymbol';
import { formatAvailability, formatStationName } from './stationTexts';

/** Beyond this, only the distance is shown. */
const MAX_WALK_MINUTES = 60;

interface StationDetailProps {
  station: SharingStation;
  /** Null leaves out the walk. */
  riderPosition: Position | null;
  onClose(): void;
}

function WalkRow({ from, to }: { from: Position; to: Position }): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatDistance, formatDuration } = useFormatters();
  const { distanceMeters, durationMinutes } = estimateWalk(from, to);
  const distance = formatDistance(distanceMeters);
  if (durationMinutes > MAX_WALK_MINUTES)
    return <ListRow icon="location-outline" title={t('distanceAway', { distance })} />;
  return <ListRow icon="walk" title={t('walk', { distance, duration: formatDuration(durationMinutes) })} />;
}

function AppLink({ url, providerName }: { url: string; providerName: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.link}>
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('openApp', { provider: providerName })}
        onPress={() => void Linking.openURL(url).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Text role="alert" variant="secondary" color="danger">
          {t('linkFailed')}
        </Text>
      )}
    </View>
  );
}

/** The sheet content for a selected car station or bike station. */
export function StationDetail({ station, riderPosition, onClose }: StationDetailProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { t: tCommon } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isStationOutdated = useClockValue((now) => isOutdated(station, now));
  const { icon, iconColor } = getStationSymbol(station);
  const updatedText = tCommon('updatedAt', { time: formatTimestamp(station.updatedAt) });
  return (
    <View>
      <SheetHeader onClose={onClose}>
        <Text role="heading" variant="sectionTitle">
          {formatStationName(station, t)}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {station.providerName}
        </Text>
      </SheetHeader>
      <DividedList>
        <ListRow
          icon={icon}
          iconColor={iconColor}
          title={formatAvailability(station, t)}
          subtitle={isStationOutdated ? `${updatedText} · ${t('outdated')}` : updatedText}
        />
        {riderPosition && <WalkRow from={riderPosition} to={station} />}
      </DividedList>
      {station.appUrl && <AppLink key={station.id} url={station.appUrl} providerName={station.providerName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACING.small, marginTop: SPACING.tiny },
});
