import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/Section';
import { getPlaceIcon } from '../../components/transit/getPlaceIcon';
import { formatMinuteOfDay, getZurichWeekday } from '../../domain/time/zurichTime';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import type { HistoryEntry } from './useEventDeletion';

interface HistoryRowProps extends HistoryEntry {
  isFirstOfDay: boolean;
  onDelete(): void;
}

export function HistoryRow({ event, place, isFirstOfDay, onDelete }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDay, formatWeekday } = useFormatters();
  const day = formatDay(event.createdAt);
  const label = place?.label ?? t('unknownPlace');
  const time = formatMinuteOfDay(event.minuteOfDay);
  const isOnDayOfSearch = event.weekday === getZurichWeekday(event.createdAt);
  const tripTime = isOnDayOfSearch ? time : `${formatWeekday(event.weekday)} ${time}`;
  return (
    <View>
      {isFirstOfDay ? <SectionTitle>{day}</SectionTitle> : <Divider />}
      <ListRow
        icon={getPlaceIcon(place?.kind ?? 'learned')}
        title={label}
        subtitle={`${tripTime} · ${t(`eventSources.${event.source}`)}`}
        accessory={
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            accessibilityLabel={t('deleteTrip', { label, day, time })}
            onPress={onDelete}
            style={styles.deleteButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -SPACING.small },
});
