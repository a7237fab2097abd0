import { useMe } from '../data/hooks/profile';
import { UnitsContext } from '../format/useUnitFormat';
import { OpenLinkContext } from '../openLinkContext';
import { GoalCelebration } from '../screens/Goals/GoalCelebration';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { LimitToast } from '../screens/Record/LimitToast';
import { RecoveryPrompt } from '../screens/Record/RecoveryPrompt';
import { SavedRoutesPrefetch } from '../screens/Routes/SavedRoutesPrefetch';
import { RejectedWriteToast } from '../screens/UnsentChanges/RejectedWriteToast';
import { DeepLinkOpener } from './deepLinks';
import { RootStack } from './RootStack';
import { stackScreens } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const ONBOARDING_SCREENS = { Onboarding: { component: OnboardingScreen } };
const MAIN_SCREENS = { Tabs: { component: TabNavigator }, ...stackScreens };

export function SignedInNavigator({ linkStore }) {
  const me = useMe();
  if (!me.displayName) return <RootStack screens={ONBOARDING_SCREENS} />;
  return (
    <UnitsContext value={me.units}>
      <OpenLinkContext value={linkStore.getState().openLink}>
        <RootStack screens={MAIN_SCREENS}>
          <DeepLinkOpener linkStore={linkStore} />
          <RejectedWriteToast />
          <RecoveryPrompt />
          <LimitToast />
          <GoalCelebration />
          <SavedRoutesPrefetch />
        </RootStack>
      </OpenLinkContext>
    </UnitsContext>
  );
}
