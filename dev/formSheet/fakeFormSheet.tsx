import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FadeIn } from '../../src/components/FadeIn';
import type { FormSheetPresentation } from '../../src/platform/formSheet';
import { RADIUS } from '../../src/theme/tokens';
import { createStylesHook } from '../../src/theme/useTheme';

function FakeSheet({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <FadeIn style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => navigation.goBack()} style={styles.dismissArea} />
      <View style={styles.sheet}>{children}</View>
    </FadeIn>
  );
}

/** The stand-in for the native form sheet, which a browser shows as a full page. */
export const FAKE_FORM_SHEET: FormSheetPresentation = {
  screenOptions: { presentation: 'transparentModal' },
  screenLayout: ({ children }) => <FakeSheet>{children}</FakeSheet>,
};

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  dismissArea: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero, backgroundColor: colors.background },
}));
