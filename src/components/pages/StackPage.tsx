import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { PageBody, type PageBodyProps } from './PageBody';

interface StackPageProps extends PageBodyProps {
  /** A small title in the header, for a page without a `PageTitle`. */
  title?: string;
  /** One `IconButton`. */
  headerAction?: ReactNode;
  /** Buttons fixed below the body. */
  footer?: ReactNode;
}

/** A pushed page with a back button. */
export function StackPage({ title, headerAction, footer, ...bodyProps }: StackPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    // An edge-to-edge Android window does not shrink for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" accessibilityLabel={t('back')} onPress={() => navigation.goBack()} />
        {title ? (
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
        ) : null}
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <PageBody {...bodyProps} bottomInset={footer ? 0 : insets.bottom} />
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.large) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 10,
  },
  title: { flex: 1, textAlign: 'center' },
  headerAction: { width: SIZE.touchTarget },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.medium,
    paddingTop: SPACING.large,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
