import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button, type Action } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';
import { useErrorDescription } from './useErrorDescription';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  detail?: string;
  action?: Action;
  /** `page` fills a screen and puts its action at the bottom. `inline` sits below other content. */
  size?: 'page' | 'inline';
}

/** Every empty, error and permission state: one illustration, one sentence and one action. */
export function EmptyState({ illustration, title, detail, action, size = 'inline' }: EmptyStateProps): ReactElement {
  const isPage = size === 'page';
  return (
    <View style={isPage && styles.page}>
      <View style={[styles.message, isPage && styles.page]}>
        <Illustration name={illustration} height={isPage ? 160 : 116} />
        <Text role="heading" variant={isPage ? 'pageTitle' : 'sectionTitle'} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="secondaryText" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button {...action} variant={isPage ? 'primary' : 'secondary'} style={!isPage && styles.inlineAction} />
      )}
    </View>
  );
}

/** A failed request without earlier data to show. */
export function ErrorState({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return <EmptyState {...useErrorDescription(error)} action={{ label: t('retry'), onPress: () => onRetry() }} />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  message: { alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.page, paddingBottom: SPACING.card },
  title: { marginTop: SPACING.card, textAlign: 'center' },
  detail: { marginTop: 6, textAlign: 'center' },
  inlineAction: { alignSelf: 'center', minWidth: 140, maxWidth: '100%', paddingHorizontal: SPACING.page },
});
