import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { FadeIn } from './FadeIn';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height, radius = RADIUS.badge }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceFill }} />;
}

/** Groups the blocks of one loading state into one screen-reader element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <FadeIn accessible role="progressbar" accessibilityLabel={t('loading')}>
      {children}
    </FadeIn>
  );
}
