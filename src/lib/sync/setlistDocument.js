import { MAX_SETLIST_NAME_LENGTH, setlistSchema } from '../stage/setlistSchema';
import { addConflictSuffix } from './conflicts';

/** Has the members of songDocument. */
export const setlistDocument = {
  collectionName: 'setlists',
  valueSchemas: { content: setlistSchema.pick({ name: true, entries: true }).nullable() },
  readContent: ({ name, entries }) => ({ name, entries }),
  getTitle: (content) => content.name,
  markAsConflict: (content) => ({
    ...content,
    name: addConflictSuffix(content.name, MAX_SETLIST_NAME_LENGTH),
  }),
  readSettings: () => ({}),

  applyParts({ content }, library, { recordId, createdAt }) {
    if (!content) return {};
    const { value, updatedAt } = content;
    const setlist = library.setlists.get(recordId);
    if (value === null) return { setlists: setlist && { ...setlist, deleted: true, updatedAt } };
    return {
      setlists: { id: recordId, createdAt, ...setlist, ...value, updatedAt, deleted: false },
    };
  },
};
