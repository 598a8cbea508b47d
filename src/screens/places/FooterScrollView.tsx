import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 0.6;

/** Keeps a footer's buttons reachable when large text makes it taller than the page. */
export function FooterScrollView({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView bounces={false} style={{ width: '100%', maxHeight }}>
      {children}
    </ScrollView>
  );
}
