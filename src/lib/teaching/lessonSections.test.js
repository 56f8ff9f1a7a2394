import { createDashboard } from '../../../tests/support/teachingFixtures';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { createNextLessonSection, listCourseSections } from './lessonSections';

const { catalog } = createDashboard([]);
const listOrders = ({ items }) => items.map(({ lesson }) => lesson.order);

it.each([
  [[4, 0], [6]],
  [[], []],
  [[47], []],
])('after the lessons at indices %j suggests the lessons %j', (indices, expectedOrders) => {
  const lessonIds = indices.map((index) => COURSE_LESSONS[index].id);
  expect(listOrders(createNextLessonSection(catalog, lessonIds))).toEqual(expectedOrders);
});

it('finds the lessons of a unit by its subject', () => {
  expect(listOrders(listCourseSections(catalog, 'RHYTHM')[1])).toHaveLength(6);
});
