import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Linking } from 'react-native';
import { parseInvitationLink } from '../../domain/invitation';
import { useServices } from '../services/ServicesContext';

/** Opens Join for an invitation link. A link that arrives before sign-in waits for it. */
export function InvitationLinkHandler() {
  const container = useContext(NavigationContainerRefContext);
  const { crashReporter } = useServices();

  useEffect(() => {
    let pendingCode: string | null = null;

    function openPendingCode() {
      const code = pendingCode;
      // The navigator has the Join route only while a user is signed in.
      if (!code || !container?.isReady() || !container.getRootState()?.routeNames.includes('Join'))
        return;
      pendingCode = null;
      container.dispatch(StackActions.push('Join', { code }));
    }

    function handleUrl(url: string | null) {
      pendingCode = parseInvitationLink(url ?? '') ?? pendingCode;
      openPendingCode();
    }

    Linking.getInitialURL().then(handleUrl, error =>
      crashReporter.recordError(error, 'getInitialURL'),
    );
    const linkSubscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    const removeStateListener = container?.addListener('state', openPendingCode);
    return () => {
      linkSubscription.remove();
      removeStateListener?.();
    };
  }, [container, crashReporter]);

  return null;
}
