import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

interface ScreenErrorBoundaryProps {
  /** The frame of the fallback, which gives the rider a way to leave it. */
  Page: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Confines a render error to one screen. Without a boundary, a release build closes. */
export function ScreenErrorBoundary({ Page, children }: ScreenErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Page>
          <EmptyState
            size="page"
            illustration="failure"
            title={t('screenFailed')}
            action={{ label: t('retry'), onPress: () => resetErrorBoundary() }}
          />
        </Page>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
