import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { getInviteUrlCode } from '../../lib/student/inviteCodes';

const canOpenJoin = (navigation) =>
  navigation.isReady() && !navigation.getRootState().routes.some(({ name }) => name === 'Gig');

/** Opens Join for an invite link or a code from the previous launch. It waits until a gig has ended. */
export function InviteLinkListener() {
  const navigation = useNavigation();
  const { links } = useServices();
  const { receiveLinkCode, openInvite } = useStoreActions('invite');
  const shouldOpen = useAppStore('invite', (invite) => invite.shouldOpen);
  const hasInterruptedGig = useAppStore('gig', ({ interruptedGig }) => interruptedGig !== null);

  useEffect(
    () =>
      links.observeUrls((url) => {
        const code = getInviteUrlCode(url);
        if (code !== null) receiveLinkCode(code);
      }),
    [links, receiveLinkCode],
  );

  useEffect(() => {
    if (!shouldOpen || hasInterruptedGig) return undefined;
    const unsubscribe = navigation.addListener('state', openJoin);
    function openJoin() {
      if (!canOpenJoin(navigation)) return;
      unsubscribe();
      openInvite();
      navigation.navigate('Join', undefined, { pop: true });
    }
    openJoin();
    return unsubscribe;
  }, [shouldOpen, hasInterruptedGig, navigation, openInvite]);

  return null;
}
