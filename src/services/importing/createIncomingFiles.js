import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { UserFacingError } from '../../lib/errors';
import { createPickedFile } from './createPickedFile';

const FILE_URI_PATTERN = /^(?:file|content):\/\//;
// expo-sharing announces Android's "Share" with this link, and holds the content until it is read.
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\/?$/;
const CACHE_DIRECTORY_NAME = 'incoming';
const IOS_INBOX_PATH = '/Documents/Inbox/';
const FALLBACK_FILE_NAME = 'Shared file';
const SHARED_TEXT_NAME = 'Shared text';

// An Android content URI often ends in a numeric id instead of a name.
function getFileName(uri) {
  const name = decodeURIComponent(uri.split('?')[0]).split(/[/:]/).at(-1);
  return /^\d*$/.test(name) ? FALLBACK_FILE_NAME : name;
}

async function copyFile(uri, destination) {
  const source = new File(uri);
  // iOS leaves its own copy in the app's Inbox, where it would stay forever.
  await (uri.includes(IOS_INBOX_PATH) ? source.move(destination) : source.copy(destination));
  return createPickedFile({ name: getFileName(uri), uri: destination.uri });
}

// getResolvedSharedPayloadsAsync is avoided because it sends a request to any shared link.
async function copySharedContent(destination) {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  // expo-sharing reads only the text of a text/plain share, so a .txt file arrives as nothing.
  if (!payload)
    throw new UserFacingError(
      'share-empty',
      'This file did not come through. Choose it from this screen instead.',
    );
  if (payload.shareType === 'url')
    throw new UserFacingError(
      'share-link',
      'Strumcue can’t open web pages. Select the chords and lyrics, and share those.',
    );
  if (payload.value.startsWith('content://')) return copyFile(payload.value, destination);
  await destination.write(payload.value);
  return createPickedFile({ name: SHARED_TEXT_NAME, uri: destination.uri });
}

/** Returns the incomingFiles service: what other apps hand over with "Open with" or "Share". */
export function createIncomingFiles() {
  let hasReadInitialUrl = false;
  let openedCount = 0;

  return {
    /** Calls `onUri` for each file, including the one that launched the app. Returns a function that unsubscribes. */
    subscribe(onUri) {
      const handleUrl = (url) => {
        if (FILE_URI_PATTERN.test(url) || SHARE_URL_PATTERN.test(url)) onUri(url);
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
      const destination = new File(directory, String(openedCount));
      return SHARE_URL_PATTERN.test(uri)
        ? copySharedContent(destination)
        : copyFile(uri, destination);
    },
  };
}
