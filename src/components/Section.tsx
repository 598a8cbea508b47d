import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { DividedList } from './Divider';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="sectionTitle" style={styles.title}>
      {children}
    </Text>
  );
}

/** A title above divided rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.card, marginBottom: SPACING.tiny },
});
