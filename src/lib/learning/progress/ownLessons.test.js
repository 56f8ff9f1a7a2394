import { listOpenDrafts } from './ownLessons';

const createMap = (...records) => new Map(records.map((record) => [record.id, record]));

describe('listOpenDrafts', () => {
  it('lists the drafts of new and saved lessons', () => {
    const drafts = [{ id: 'new' }, { id: 'saved' }];
    const recordsById = createMap({ id: 'saved', deleted: false });
    expect(listOpenDrafts(createMap(...drafts), recordsById)).toEqual(drafts);
  });

  it('omits the draft of a deleted lesson', () => {
    const recordsById = createMap({ id: 'deleted', deleted: true });
    expect(listOpenDrafts(createMap({ id: 'deleted' }), recordsById)).toEqual([]);
  });
});
