import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageBody, type PageBodyProps } from './PageBody';

/** The page of a tab. The tab bar below it takes the bottom inset. */
export function TabPage(props: PageBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      <PageBody {...props} bottomInset={0} />
    </View>
  );
}
