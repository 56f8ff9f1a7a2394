import { findExportRoot } from '../archive/findExportRoot';
import { openZip } from '../archive/openZip';
import { detectFileKind, SIGNATURE_BYTE_COUNT } from './detectFileKind';
import { createFileError, guardFileRead } from './fileErrors';

// Word, OpenDocument and Pages files are zips with one of these entries.
const DOCUMENT_ENTRY_PATHS = ['[Content_Types].xml', 'META-INF/manifest.xml', 'Index/Document.iwa'];

/**
 * Resolves to `{ kind, chartFiles }` for a picked `file`. `kind` is "audio", "export" (a Strumcue
 * export) or "charts", for which `chartFiles` holds the file itself or the entries of the zip.
 */
export async function inspectPickedFile(file) {
  const kind = detectFileKind(await guardFileRead(() => file.readRange(0, SIGNATURE_BYTE_COUNT)));
  if (kind === 'audio') return { kind, chartFiles: [] };
  if (kind !== 'zip') return { kind: 'charts', chartFiles: [file] };

  const entries = await openZip(file);
  if (entries.length === 0) throw createFileError('empty-zip');
  if (entries.some(({ path }) => DOCUMENT_ENTRY_PATHS.includes(path)))
    throw createFileError('document-file');
  if (findExportRoot(entries) !== null) return { kind: 'export', chartFiles: [] };
  return { kind: 'charts', chartFiles: entries };
}
