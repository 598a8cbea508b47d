import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface ThumbnailProps {
  icon: IconName;
  tone?: 'accent' | 'danger';
}

export function Thumbnail({ icon, tone = 'accent' }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, styles[tone]]}>
      <Icon name={icon} size={22} color={tone === 'accent' ? 'onSoftAccent' : 'danger'} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  accent: { backgroundColor: colors.softAccent },
  danger: { backgroundColor: colors.softDanger },
}));
