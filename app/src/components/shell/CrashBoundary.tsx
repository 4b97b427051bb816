import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { reportCrash, startCrashReports } from '@/platform/crashReports';
import { hideSplash } from '@/platform/splash';
import { EmptyState } from '../ui/EmptyState';
import { Themed } from './Themed';

startCrashReports();

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        flex: 1,
        justifyContent: 'center',
        backgroundColor: colors.ground,
      }}
    >
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="Everything that you saved is still on this device."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export const CrashBoundary = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => (
  <ErrorBoundary
    fallbackRender={(props) => (
      <Themed>
        <CrashScreen {...props} />
      </Themed>
    )}
    onError={(error) => {
      reportCrash(error);
      hideSplash();
    }}
  >
    {children}
  </ErrorBoundary>
);
