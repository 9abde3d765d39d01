import { MembershipContext } from '../Hooks/useMembership';
import { useSession } from '../Hooks/useSession';
import { BiometricsOffer } from '../Screens/Account/BiometricsOffer';
import { FirstPickScreen } from '../Screens/Account/PickerScreen';
import { SignInScreen } from '../Screens/Account/SignInScreen';
import { UnlinkedScreen } from '../Screens/Account/UnlinkedScreen';
import { UpdateScreen } from '../Screens/Account/UpdateScreen';
import { RoleNavigator } from './RoleNavigator';

export function RootNavigator() {
  const { stage, membership } = useSession();

  switch (stage) {
    case 'launching':
      return null;
    case 'outdated':
      return <UpdateScreen />;
    case 'signedOut':
    case 'locked':
      return <SignInScreen isLocked={stage === 'locked'} />;
    case 'unlinked':
      return <UnlinkedScreen />;
    case 'picking':
      return <FirstPickScreen />;
    default:
      return (
        <MembershipContext
          key={`${membership.id} ${membership.lineId}`}
          value={membership}
        >
          <RoleNavigator />
          <BiometricsOffer />
        </MembershipContext>
      );
  }
}
