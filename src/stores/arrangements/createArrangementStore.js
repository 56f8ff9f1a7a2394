import { createStore } from 'zustand/vanilla';
import {
  buildArrangementChart,
  createSongDraft,
  getArrangementId,
} from '../../lib/arrangements/arrangements';

const COLLECTION = 'arrangements';

/** The commands on arrangements. Each resolves once its change is stored on the device. */
export function createArrangementStore({ clock }, { songs, queries, outbox }) {
  const { enqueueChange } = outbox.getState();
  const getUid = () => queries.getState().uid;

  return createStore(() => ({
    /** Creates or updates the arrangement of `songId`. `fields` come from prepareShare. */
    shareSong: (songId, fields) =>
      enqueueChange({
        label: `Share “${fields.title}”`,
        writes: [
          {
            type: 'set',
            collection: COLLECTION,
            id: getArrangementId(getUid(), songId),
            fields,
            initialFields: { ownerId: getUid(), createdAt: clock.getTimestampMs() },
          },
        ],
      }),

    unshareArrangement: ({ id, title }) =>
      enqueueChange({
        label: `Unshare “${title}”`,
        writes: [{ type: 'delete', collection: COLLECTION, id }],
      }),

    /** Resolves to the new song. It rejects past the plan's cap, and for a chart that cannot be shown. */
    async copyArrangement(arrangement) {
      const { error } = buildArrangementChart(arrangement);
      if (error) throw error;
      const [song] = await songs.getState().addSongs([createSongDraft(arrangement)]);
      if (arrangement.ownerId !== getUid()) {
        await enqueueChange({
          label: `Count your copy of “${arrangement.title}”`,
          call: { name: 'copyArrangement', request: { arrangementId: arrangement.id } },
        });
      }
      return song;
    },

    reportContent: ({ targetType, targetId, reason }) =>
      enqueueChange({
        label: 'Your report',
        call: { name: 'reportContent', request: { targetType, targetId, reason } },
      }),
  }));
}
