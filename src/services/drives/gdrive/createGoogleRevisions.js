import { z } from 'zod';
import { parseResponse } from '../responses';
import { assertSuccess, createJsonContent } from './googleDriveProtocol';

// Drive keeps at most 100 purgeable and 200 pinned revisions of a file, so one page holds all.
const PAGE_SIZE = 1000;

const revisionPageSchema = z.object({ revisions: z.array(z.object({ id: z.string() })) });

/** Reads the version history of the file at `getFileUrl(id)`. */
export function createGoogleRevisions({ getFileUrl, sendApiRequest }) {
  return {
    /** Resolves to the last revision between `baseRevision` and `revision`, or null if none is. */
    async findOverwrittenRevision(id, baseRevision, revision) {
      const response = await sendApiRequest({
        url: `${getFileUrl(id)}/revisions?fields=revisions(id)&pageSize=${PAGE_SIZE}`,
      });
      const { revisions } = parseResponse(assertSuccess(response), revisionPageSchema);
      const getIndex = (revisionId) => revisions.findIndex((entry) => entry.id === revisionId);
      const previousIndex = getIndex(revision) - 1;
      const baseIndex = getIndex(baseRevision);
      return baseIndex >= 0 && previousIndex > baseIndex ? revisions[previousIndex].id : null;
    },

    async downloadRevision(id, revision) {
      const url = `${getFileUrl(id)}/revisions/${encodeURIComponent(revision)}`;
      // Drive serves the content of an earlier revision only once it is pinned.
      const pinRequest = { url, method: 'PATCH', ...createJsonContent({ keepForever: true }) };
      assertSuccess(await sendApiRequest(pinRequest));
      return assertSuccess(await sendApiRequest({ url: `${url}?alt=media` })).text;
    },
  };
}
