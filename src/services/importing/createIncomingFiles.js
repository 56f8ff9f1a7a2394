import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { createPickedFile } from './createPickedFile';

const FILE_URI_PATTERN = /^(?:file|content):\/\//;
const CACHE_DIRECTORY_NAME = 'incoming';
const IOS_INBOX_PATH = '/Documents/Inbox/';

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

    /**
     * Resolves to a picked file for `uri`. The copy in the cache allows random access, and takes the
     * display name that an Android content URI does not contain.
     */
    async openFile(uri) {
      const rootDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      if (openedCount === 0 && rootDirectory.exists) rootDirectory.delete();
      openedCount += 1;
      const directory = new Directory(rootDirectory, String(openedCount));
      directory.create({ intermediates: true });
      const source = new File(uri);
      // iOS leaves its own copy in the app's Inbox, where it would stay forever.
      await (uri.includes(IOS_INBOX_PATH) ? source.move(directory) : source.copy(directory));
      const [file] = directory.list();
      return createPickedFile(file);
    },
  };
}
