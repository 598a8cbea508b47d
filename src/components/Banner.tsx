import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IsoInstant } from '../domain/time/duration';
import { useFormatters } from '../i18n/useFormatters';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  onPress?(): void;
}

export function Banner({ icon, message, onPress }: BannerProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={18} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={styles.banner}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityLabel={message} onPress={onPress} style={styles.banner}>
      {content}
      <Icon name="chevron-forward" size={SIZE.smallIcon} color="secondaryText" />
    </Touchable>
  );
}

export function OfflineBanner({ fetchedAt }: { fetchedAt: IsoInstant }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return <Banner icon="cloud-offline-outline" message={t('offlineBanner', { time: formatTimestamp(fetchedAt) })} />;
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  message: { flex: 1 },
}));
