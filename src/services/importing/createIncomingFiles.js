import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { createPickedFile } from './createPickedFile';

const FILE_URI_PATTERN = /^(?:file|content):\/\//;
const CACHE_DIRECTORY_NAME = 'incoming';
const IOS_INBOX_PATH = '/Documents/Inbox/';
const FALLBACK_FILE_NAME = 'Shared file';

// An Android content URI often ends in a numeric id instead of a name.
function getFileName(uri) {
  const name = decodeURIComponent(uri.split('?')[0]).split(/[/:]/).at(-1);
  return /^\d*$/.test(name) ? FALLBACK_FILE_NAME : name;
}

/** Returns the incomingFiles service: the files that other apps hand over with "Open with". */
export function createIncomingFiles() {
  let hasReadInitialUrl = false;
  let openedCount = 0;

  return {
    /** Calls `onUri` for each file, including the one that launched the app. Returns a function that unsubscribes. */
    subscribe(onUri) {
      const handleUrl = (url) => {
        if (url && FILE_URI_PATTERN.test(url)) onUri(url);
      };
      if (!hasReadInitialUrl) Linking.getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },

    /** Resolves to a picked file for `uri`: a copy in the cache, which allows random access. */
    async openFile(uri) {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      if (openedCount === 0 && directory.exists) directory.delete();
      directory.create({ idempotent: true });
      openedCount += 1;
      // The other app controls the display name, which may contain "../", so it is never a path.
      const copy = new File(directory, String(openedCount));
      const source = new File(uri);
      // iOS leaves its own copy in the app's Inbox, where it would stay forever.
      await (uri.includes(IOS_INBOX_PATH) ? source.move(copy) : source.copy(copy));
      return createPickedFile({ name: getFileName(uri), uri: copy.uri });
    },
  };
}
