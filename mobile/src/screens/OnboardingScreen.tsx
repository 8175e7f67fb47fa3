import { type ReactNode, useState } from 'react';

import { DeviceSetup } from '../components/onboarding/DeviceSetup';
import { IntroPager } from '../components/onboarding/IntroPager';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../hooks/useServices';

export function OnboardingScreen(): ReactNode {
  const { session } = useServices();
  const [isIntroFinished, setIsIntroFinished] = useState(false);
  return (
    <Screen>
      {isIntroFinished ? (
        <DeviceSetup onFinish={session.completeOnboarding} />
      ) : (
        <IntroPager onFinish={() => setIsIntroFinished(true)} />
      )}
      {isIntroFinished && <DoubleTapGuard />}
    </Screen>
  );
}
