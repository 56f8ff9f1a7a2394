import * as Linking from 'expo-linking';
import { Share } from 'react-native';

/** Without a `linkDomain`, an invite URL uses the app's scheme and opens only where it is installed. */
export function createLinkServices(linkDomain = process.env.EXPO_PUBLIC_LINK_DOMAIN) {
  let hasReadInitialUrl = false;

  const links = {
    getInviteUrl: (code) =>
      linkDomain ? `https://${linkDomain}/join/${code}` : `strumcue://join/${code}`,

    /** Calls `onUrl` for each URL, including the launch URL. Returns a function that unsubscribes. */
    observeUrls(onUrl) {
      if (!hasReadInitialUrl) Linking.getInitialURL().then((url) => url && onUrl(url));
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
      return () => subscription.remove();
    },

    /** Opens the system's share sheet. It also resolves if the user dismisses the sheet. */
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
  return { links };
}
