import { create } from 'react-test-renderer';
import { getAdminFirestore } from '../../../dev/backend/adminFirestore';
import { StoresContext } from '../../../src/contexts/StoresContext';
import { useTeachingRecords } from '../../../src/hooks/useTeachingRecords';
import { createOwnLessonRecord, createTestLesson } from '../../support/lessonFixtures';
import { generateStudents, seedTeacher } from '../../support/seedRoster';
import { startSignedInDevice, stopDevices, waitUntil } from './startDevice';

const READ_METHODS = ['observeQuery', 'readQuery', 'countDocuments'];
const LESSON = createTestLesson();
const WITH_LESSON = { records: { ownLessons: [createOwnLessonRecord(LESSON)] } };

const renderers = [];

/** Mounts the hook that feeds every Teach screen, and returns a function that gets its records. */
async function mountRecords(device) {
  const onRender = jest.fn();
  function RecordsReader() {
    onRender(useTeachingRecords().records);
    return null;
  }
  renderers.push(
    create(
      <StoresContext value={device.stores}>
        <RecordsReader />
      </StoresContext>,
    ),
  );
  const getRecords = () => onRender.mock.lastCall?.[0];
  await waitUntil(() => expect(getRecords()).toBeTruthy());
  return getRecords;
}

async function countDashboardQueries(students) {
  const device = await startSignedInDevice(await seedTeacher(students));
  const spies = READ_METHODS.map((name) => jest.spyOn(device.server, name));
  const getRecords = await mountRecords(device);
  expect(getRecords().students).toHaveLength(students.length);
  return spies.flatMap((spy) => spy.mock.calls).length;
}

/** Starts a teacher's device and assigns LESSON to `students`. */
async function assignOwnLesson(students) {
  const login = await seedTeacher(students);
  const device = await startSignedInDevice(login, WITH_LESSON);
  const getRecords = await mountRecords(device);
  const teaching = device.stores.teaching.getState();
  const lessonId = `${login.uid}_${LESSON.id}`;
  const getEntry = () => getRecords().catalog.get(lessonId);
  const waitUntilSent = () =>
    waitUntil(() => expect(device.stores.outbox.getState().entries).toEqual([]));
  await teaching.assignLesson({
    entry: getEntry(),
    studentIds: getRecords().students.map(({ id }) => id),
    dueDate: null,
  });
  await waitUntilSent();
  const readLesson = async () =>
    (await getAdminFirestore().doc(`lessons/${lessonId}`).get()).data();
  return { login, device, teaching, getRecords, getEntry, readLesson, waitUntilSent };
}

afterEach(async () => {
  for (const renderer of renderers.splice(0)) renderer.unmount();
  await stopDevices();
});

it('reads the dashboard of 200 students with as many queries as that of 2', async () => {
  // Each assignment runs a trigger in the emulator's one queue, so only every tenth student has one.
  const students = generateStudents(200, 1).map((student, index) =>
    index % 10 === 0 ? student : { ...student, assignments: [] },
  );
  const smallQueryCount = await countDashboardQueries(students.slice(0, 2));
  expect([smallQueryCount, await countDashboardQueries(students)]).toEqual([3, 3]);
});

it('publishes an edit that was made while signed out', async () => {
  const { login, device, getEntry, readLesson, waitUntilSent } = await assignOwnLesson([
    { displayName: 'Leo' },
  ]);
  await device.signOut();
  await device.stores.ownLessons.getState().saveLesson({ ...LESSON, title: 'Edited' });
  await device.signInWithPassword(login);
  await waitUntil(() => expect(getEntry().document.title).toBe('Edited'));
  await waitUntilSent();
  expect((await readLesson()).title).toBe('Edited');
});

it('does not publish a lesson that is not assigned', async () => {
  const { device, getRecords, waitUntilSent } = await assignOwnLesson([{ displayName: 'Leo' }]);
  await device.stores.ownLessons.getState().saveLesson(createTestLesson({ title: 'Private' }));
  await waitUntilSent();
  const publishedEntries = Array.from(getRecords().catalog.values()).filter(
    ({ document }) => document,
  );
  expect(publishedEntries.map(({ title }) => title)).toEqual([LESSON.title]);
});

it('deletes the document of a deleted lesson that nobody has passed', async () => {
  const { teaching, getRecords, getEntry, readLesson, waitUntilSent } = await assignOwnLesson([
    { displayName: 'Leo' },
  ]);
  await teaching.deletePublishedLesson(getEntry().document, getRecords().assignments);
  await waitUntilSent();
  expect(await readLesson()).toBeUndefined();
});

it('keeps only the passed assignments of a deleted lesson', async () => {
  const { teaching, getRecords, getEntry, waitUntilSent } = await assignOwnLesson(
    generateStudents(2, 0),
  );
  const [first, second] = getRecords().assignments;
  await teaching.deletePublishedLesson(getEntry().document, [
    { ...first, status: 'completed' },
    second,
  ]);
  await waitUntilSent();
  await waitUntil(() => expect(getRecords().assignments.map(({ id }) => id)).toEqual([first.id]));
});

it('adds a lesson that was published from another device to the own lessons', async () => {
  const { login, getEntry } = await assignOwnLesson([{ displayName: 'Leo' }]);
  const tablet = await startSignedInDevice(login);
  await tablet.stores.teaching.getState().importPublishedLesson(getEntry().document);
  expect(tablet.stores.ownLessons.getState().lessons).toMatchObject([
    { id: LESSON.id, pages: LESSON.pages },
  ]);
});
