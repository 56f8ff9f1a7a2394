import { createOwnLessonRecord, createTestLesson } from '../../../tests/support/lessonFixtures';
import { loadStores, loadTestStores } from '../../../tests/support/loadTestStores';
import { createBlankLesson } from '../../lib/learning/progress/ownLessons';

const EXPORTED_STORE_NAMES = ['lessonProgress', 'practiceDays', 'review', 'ownLessons'];
const MISSED_ROUND = {
  lessonId: 'a',
  seed: 1,
  outcomes: [{ question: { id: 'q' }, isCorrect: false }],
};

const listTitles = (stores) => stores.ownLessons.getState().lessons.map(({ title }) => title);

async function loadUsedStores() {
  const { stores, services } = await loadTestStores();
  await stores.lessonProgress.getState().recordAttempt('a', { score: 80, hasPassed: true });
  await stores.practiceDays.getState().recordPractice();
  await stores.review.getState().addMissedQuestions(MISSED_ROUND);
  await stores.ownLessons.getState().saveLesson(createTestLesson());
  return { stores, services };
}

async function loadLessons(...titles) {
  const { stores, services } = await loadTestStores();
  for (const title of titles)
    await stores.ownLessons.getState().saveLesson(createTestLesson({ title }));
  return { stores, services, ...stores.ownLessons.getState() };
}

describe.each(EXPORTED_STORE_NAMES)('%s', (storeName) => {
  const exportRecords = (stores) => stores[storeName].getState().exportRecords();

  it('keeps its record across a restart', async () => {
    const { services } = await loadUsedStores();
    expect(exportRecords(await loadStores(services))).toHaveLength(1);
  });

  it('equals the source after importing its export twice', async () => {
    const records = JSON.parse(JSON.stringify(exportRecords((await loadUsedStores()).stores)));
    const { stores } = await loadTestStores();
    await stores[storeName].getState().importRecords(records);
    await stores[storeName].getState().importRecords(records);
    expect(exportRecords(stores)).toEqual(records);
  });

  it('imports nothing if one record is invalid', async () => {
    const records = exportRecords((await loadUsedStores()).stores);
    const { stores } = await loadTestStores();
    await expect(
      stores[storeName].getState().importRecords([...records, { id: 'invalid' }]),
    ).rejects.toThrow();
    expect(exportRecords(stores)).toEqual([]);
  });
});

describe('own lessons', () => {
  it('keeps a newer local lesson when an older one is imported', async () => {
    const { stores, importRecords } = await loadLessons('One');
    await importRecords([createOwnLessonRecord(createTestLesson({ id: 'One', title: 'Older' }))]);
    expect(listTitles(stores)).toEqual(['One']);
  });

  it('restores a deleted lesson from an import', async () => {
    const { stores, deleteLesson, importRecords } = await loadLessons('One');
    await deleteLesson('One');
    await importRecords([createOwnLessonRecord(createTestLesson({ title: 'One' }))]);
    expect(listTitles(stores)).toEqual(['One']);
  });

  it('keeps a new order across a restart', async () => {
    const { services, moveLesson } = await loadLessons('One', 'Two', 'Three');
    await moveLesson(2, 0);
    expect(listTitles(await loadStores(services))).toEqual(['Three', 'One', 'Two']);
  });

  it('keeps the index of an edited lesson', async () => {
    const { stores, saveLesson } = await loadLessons('One', 'Two');
    await saveLesson(createTestLesson({ id: 'One', title: 'Edited', order: 9 }));
    expect(listTitles(stores)).toEqual(['Edited', 'Two']);
  });

  it('shortens the longest title to duplicate it', async () => {
    const { duplicateLesson, lessons } = await loadLessons('x'.repeat(80));
    expect((await duplicateLesson(lessons[0])).title).toBe(`${'x'.repeat(73)} (copy)`);
  });

  it('keeps an incomplete draft across a restart', async () => {
    const { stores, services } = await loadTestStores();
    const lesson = createBlankLesson('a');
    await stores.lessonDrafts.getState().saveDraft(lesson);
    expect((await loadStores(services)).lessonDrafts.getState().draftsById.get('a').lesson).toEqual(
      lesson,
    );
  });
});
