import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useSessionState } from '../../hooks/useSessionState';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { createQueryClient } from '../../services/queryClient';

export function SignedOutRoot(): ReactNode {
  const { hasCompletedOnboarding } = useSessionState();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      {hasCompletedOnboarding ? <SignInScreen /> : <OnboardingScreen />}
    </QueryClientProvider>
  );
}
