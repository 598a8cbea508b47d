import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { TRANSPORT_MODES } from '../../domain/timetable/modes';
import { DEPART_NOW } from '../../hooks/queries/fetchConnectionList';
import { useFormatters } from '../../i18n/useFormatters';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { SearchForm } from './useSearchForm';

/** Depart or arrive, the date and time, and the mode filters. */
export function SearchOptions({ form, onPickTime }: { form: SearchForm; onPickTime(): void }): ReactElement {
  const { t } = useTranslation(['search', 'transit']);
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const { time, modes } = form;
  const timeText =
    time.dateTime === null ? t('now') : `${formatDay(time.dateTime)}, ${formatZurichTime(time.dateTime)}`;
  return (
    <View>
      <View style={styles.timeRow}>
        <SegmentedControl
          options={[
            { value: 'depart', label: t('depart') },
            { value: 'arrive', label: t('arrive') },
          ]}
          value={time.isArrivalTime ? 'arrive' : 'depart'}
          onChange={(value) => form.setIsArrivalTime(value === 'arrive')}
          style={styles.direction}
        />
        <View style={styles.timeControl}>
          <Touchable
            accessibilityLabel={t('dateTime', { value: timeText })}
            onPress={onPickTime}
            style={styles.timeButton}
          >
            {time.dateTime === null && <Icon name="time-outline" size={SIZE.smallIcon} />}
            <Text variant="label" style={styles.timeText}>
              {timeText}
            </Text>
          </Touchable>
          {time.dateTime !== null && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              accessibilityLabel={t('resetTime')}
              onPress={() => form.setTime(DEPART_NOW)}
              style={styles.resetButton}
            />
          )}
        </View>
      </View>
      <View style={styles.chips}>
        <ChipRow>
          {TRANSPORT_MODES.map((mode) => (
            <Chip
              key={mode}
              icon={mode}
              label={t(`transit:modes.${mode}`)}
              isSelected={modes.includes(mode)}
              onToggle={() =>
                form.setModes(modes.includes(mode) ? modes.filter((other) => other !== mode) : [...modes, mode])
              }
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginTop: SPACING.medium },
  direction: { flexGrow: 1, flexShrink: 1 },
  timeControl: {
    flexDirection: 'row',
    flexGrow: 3,
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: RADIUS.hero,
    backgroundColor: colors.fill,
  },
  timeButton: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.medium,
  },
  timeText: { flexShrink: 1 },
  resetButton: { marginLeft: -SPACING.large },
  chips: { marginHorizontal: -SPACING.page },
}));
