import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { getSafeStem } from '../archive/fileNames';
import { DOCUMENT_KINDS } from './documents';

const MAX_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;
// Text after the key is allowed, as in Dropbox's "Title (key) (conflicted copy).cho".
const FILE_NAME_PATTERN = /^.*\(([0-9a-f]{16})\).*\.(cho|json)$/i;
const ROLES = { cho: 'chart', json: 'sidecar' };
// Leaves room for the key and the extension within 255 bytes.
const MAX_TITLE_CODE_POINTS = 50;
// Dropbox may refuse characters outside the Basic Multilingual Plane, such as emoji.
const SURROGATE_PATTERN = /[\ud800-\udfff]/g;

/** Returns the name for a new file of `document`. `content` is null for a tombstone. */
export function getFileName({ key, kind }, role, content) {
  const title = content ? DOCUMENT_KINDS[kind].getTitle(content) : 'Deleted';
  const stem = getSafeStem(title.replace(SURROGATE_PATTERN, '').slice(0, MAX_TITLE_CODE_POINTS));
  if (role === 'chart') return `${stem} (${key}).cho`;
  return kind === 'song' ? `${stem} (${key}).json` : `${stem} (${key}).${kind}.json`;
}

/** Returns the index record of a DriveFile that has not been read. */
export function createIndexedFile(driveFile) {
  const match = FILE_NAME_PATTERN.exec(driveFile.name);
  if (!match)
    return { ...driveFile, key: null, role: null, fingerprints: {}, problem: 'foreign-file' };
  const file = { ...driveFile, key: match[1].toLowerCase(), role: ROLES[match[2].toLowerCase()] };
  if (file.size > MAX_FILE_BYTES) return { ...file, fingerprints: {}, problem: 'oversized-file' };
  return { ...file, fingerprints: null, problem: null };
}

/** Returns the `files` to store and the `removedIds` that bring the index up to a `list` result. */
export function getIndexChanges(filesById, listing) {
  const isChanged = ({ id, name, revision }) => {
    const known = filesById.get(id);
    return known?.revision !== revision || known.name !== name;
  };
  const listedIds = new Set(listing.files.map(({ id }) => id));
  return {
    files: listing.files.filter(isChanged).map(createIndexedFile),
    removedIds: listing.isComplete
      ? Array.from(filesById.keys()).filter((id) => !listedIds.has(id))
      : listing.removedIds.filter((id) => filesById.has(id)),
  };
}

/** Among duplicates, every device writes the same file. The others are only read. */
export function selectPrimaryFile(files, role) {
  const candidates = files.filter((file) => file.role === role);
  return candidates.sort((a, b) => a.name.length - b.name.length || (a.id < b.id ? -1 : 1))[0];
}
