import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getRefusalMessage } from '../../../domain/refusals';
import type { SignInProvider } from '../../../domain/schemas/user';
import { RadialGlow } from '../../components/Artwork/Gradients';
import { ActionButton } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { enqueueToast } from '../../components/Feedback/toasts';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { LegalLinks } from '../../components/Text/LegalLinks';
import { getFailureReason } from '../../store/api/requests';
import { useSignInMutation } from '../../store/api/sessionApi';
import { useAppSelector } from '../../store/hooks';
import { AppleMark, GoogleMark } from './ProviderMarks';
import { SignInHero } from './SignInHero';

const PROVIDER_BUTTONS = [
  { provider: 'apple', label: 'Continue with Apple', icon: AppleMark },
  { provider: 'google', label: 'Continue with Google', icon: GoogleMark },
] as const;

export function SignInScreen() {
  const [signIn, { isLoading, originalArgs: pendingProvider }] = useSignInMutation();
  const isNetworkAvailable = useAppSelector(state => state.connection.isNetworkAvailable);

  async function handleSignIn(provider: SignInProvider) {
    const { error } = await signIn(provider);
    if (!error) return;
    enqueueToast('error', "Couldn't sign you in", {
      detail: getRefusalMessage(getFailureReason(error)),
    });
  }

  return (
    <Screen backdrop={<RadialGlow centerY={24} radius={72} opacity={0.5} />}>
      <ScreenBody>
        <SignInHero />
      </ScreenBody>
      <ScreenFooter>
        {!isNetworkAvailable && (
          <Banner
            icon={WifiOff}
            tone="highlight"
            title="You're offline."
            message="Signing in needs a connection."
          />
        )}
        {PROVIDER_BUTTONS.map(({ provider, label, icon }) => (
          <ActionButton
            key={provider}
            label={label}
            icon={icon}
            variant="light"
            isPending={isLoading && pendingProvider === provider}
            onPress={() => handleSignIn(provider)}
          />
        ))}
        <LegalLinks notice="By continuing you accept our" />
      </ScreenFooter>
    </Screen>
  );
}
