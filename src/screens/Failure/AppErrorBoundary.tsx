import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ActionButton } from '../../components/Button/ActionButton';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { useServices } from '../../services/ServicesContext';

function RenderFailureScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ScreenBody>
        <StateMessage
          icon={TriangleAlert}
          title="Something went wrong"
          message="That screen couldn't be shown. Your auctions and bids are safe."
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label="Back to Home" onPress={resetErrorBoundary} />
      </ScreenFooter>
    </Screen>
  );
}

/** Belongs outside the navigator and inside the store, so that queued ops keep syncing. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RenderFailureScreen}
      onError={error => crashReporter.recordError(error, 'render')}
    >
      {children}
    </ErrorBoundary>
  );
}
