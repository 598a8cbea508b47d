import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '../../../components/Button';
import { Illustration, type IllustrationName } from '../../../components/illustrations/Illustration';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

/** Larger text needs the illustration's width. */
const MAX_ILLUSTRATED_FONT_SCALE = 1.4;

interface CarListMessageProps {
  illustration: IllustrationName;
  title: string;
  detail?: string;
  action?: Action;
}

/** An `EmptyState` laid out as a row, because the sentence of a centred one lies below the half-open sheet. */
export function CarListMessage({ illustration, title, detail, action }: CarListMessageProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.message}>
      {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && <Illustration name={illustration} height={72} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {detail && (
          <Text variant="secondary" color="secondaryText">
            {detail}
          </Text>
        )}
        {action && <Button {...action} variant="secondary" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.large, paddingVertical: SPACING.medium },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 6 },
});
