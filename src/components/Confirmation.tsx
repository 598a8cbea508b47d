import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button, type Action } from './Button';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

interface ConfirmationProps {
  /** Omitted when the sheet's title asks the question. */
  question?: string;
  consequence: string;
  action: Action;
  isDestructive?: boolean;
  onCancel(): void;
}

/** Asks before an action, inside a sheet or in the footer of a page. */
export function Confirmation({
  question,
  consequence,
  action,
  isDestructive,
  onCancel,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(question ?? consequence), [question, consequence]);
  return (
    <FadeIn style={styles.confirmation}>
      {question ? (
        <Text role="heading" variant="sectionTitle">
          {question}
        </Text>
      ) : null}
      <Text color="secondaryText" style={styles.consequence}>
        {consequence}
      </Text>
      <Button {...action} variant={isDestructive ? 'danger' : 'primary'} />
      <Button label={t('cancel')} variant="outline" onPress={onCancel} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: SPACING.small },
  consequence: { marginBottom: SPACING.small },
});
