import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  variant?: 'tabTitle' | 'pageTitle';
}

export function PageTitle({ title, subtitle, variant = 'pageTitle' }: PageTitleProps): ReactElement {
  return (
    <View style={[styles.titles, variant === 'tabTitle' && styles.tabTitles]}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingTop: SPACING.small, paddingBottom: SPACING.medium },
  tabTitles: { paddingTop: SPACING.section, paddingBottom: 0 },
});
