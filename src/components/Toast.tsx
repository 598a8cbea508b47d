import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import type { Action } from './Button';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useErrorDescription } from './useErrorDescription';

/** Shows while it is mounted. The page that contains it decides its position. */
export function Toast({ message, action }: { message: string; action: Action }): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <FadeIn role="alert" style={styles.toast}>
      <Text variant="secondary" color="inverseText" style={styles.message}>
        {message}
      </Text>
      <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
        <Text variant="secondaryStrong" color="inverseText" style={styles.actionLabel}>
          {action.label}
        </Text>
      </Touchable>
    </FadeIn>
  );
}

/** Reports a failed request while earlier data stays on screen. Renders nothing when `error` is null. */
export function RetryToast({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { title } = useErrorDescription(error);
  if (error === null) return null;
  return <Toast message={title} action={{ label: t('retry'), onPress: () => onRetry() }} />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: SHADOW.floating,
  },
  message: { flexGrow: 1, flexBasis: 160, paddingLeft: SPACING.large, paddingVertical: SPACING.medium },
  action: { minHeight: SIZE.primaryButton, justifyContent: 'center', paddingHorizontal: SPACING.large },
  actionLabel: { textDecorationLine: 'underline' },
}));
