import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

export interface PageBodyProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Floats at the bottom of the body. */
  toast?: ReactNode;
  /** False when `children` bring their own list, which then applies the page margin and the bottom inset. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Room to scroll the last row clear of a toast. */
export const TOAST_CLEARANCE = 72;

export function PageBody(props: PageBodyProps & { bottomInset: number }): ReactElement {
  const { toast, isScrollable = true, refreshControl, bottomInset, children } = props;
  const paddingBottom = bottomInset + (toast ? TOAST_CLEARANCE : SPACING.page);
  return (
    <View style={styles.body}>
      {isScrollable ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <View style={[styles.toastArea, { bottom: bottomInset + SPACING.medium }]}>{toast}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.page },
  toastArea: { position: 'absolute', left: SPACING.large, right: SPACING.large },
});
