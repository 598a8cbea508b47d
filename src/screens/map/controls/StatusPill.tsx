import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FadeIn } from '../../../components/FadeIn';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getMinutesBetween } from '../../../domain/time/duration';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import type { FeedStatus } from './getFeedStatus';

const STATUS_ICONS: Record<FeedStatus['kind'], IconName> = {
  pending: 'hourglass-outline',
  zoomIn: 'add-circle-outline',
  offline: 'cloud-offline-outline',
  offlinePlanned: 'cloud-offline-outline',
  offlineAge: 'cloud-offline-outline',
  planned: 'time-outline',
  age: 'time-outline',
};

export function StatusPill({ status }: { status: FeedStatus }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const { formatDuration } = useFormatters();
  const ageMinutes = useClockValue((now) =>
    'updatedAt' in status ? Math.max(1, getMinutesBetween(status.updatedAt, now.toISOString())) : 0,
  );
  return (
    <FadeIn aria-live="polite" style={styles.pill}>
      <Icon name={STATUS_ICONS[status.kind]} size={SIZE.smallIcon} />
      <Text variant="label" style={styles.message}>
        {t(`status.${status.kind}`, { age: formatDuration(ageMinutes) })}
      </Text>
    </FadeIn>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.small,
    marginHorizontal: SPACING.page,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
