import { COURSE_LESSONS, COURSE_UNITS } from '../../constants/curriculum';
import { getLessonSummary } from './lessonCatalog';
import { filterByText } from './search';

function searchCatalog(catalog, sources, searchText, getUnitText = () => '') {
  const entries = Array.from(catalog.values()).filter(({ source }) => sources.includes(source));
  return filterByText(
    entries,
    searchText,
    (entry) => `${entry.title} ${getLessonSummary(entry)} ${getUnitText(entry)}`,
  );
}

/** Returns the list section of the teacher's assignable lessons that match `searchText`. */
export const createOwnSection = (catalog, searchText = '') => ({
  id: 'own',
  label: 'Your lessons',
  items: searchCatalog(catalog, ['own', 'remote'], searchText),
});

/** Returns a list section for each unit of the course, with the lessons that match `searchText`. */
export function listCourseSections(catalog, searchText) {
  const entries = searchCatalog(
    catalog,
    ['course'],
    searchText,
    ({ lesson }) => COURSE_UNITS[lesson.unit - 1].subject,
  );
  return COURSE_UNITS.map(({ number, subject }) => ({
    id: `unit-${number}`,
    label: `Unit ${number} · ${subject}`,
    items: entries.filter(({ lesson }) => lesson.unit === number),
  }));
}

/** Returns a section with the course lesson after the last of `assignedLessonIds`, if there is one. */
export function createNextLessonSection(catalog, assignedLessonIds) {
  const lastIndex = COURSE_LESSONS.findLastIndex(({ id }) => assignedLessonIds.includes(id));
  const nextLesson = lastIndex === -1 ? undefined : COURSE_LESSONS[lastIndex + 1];
  return {
    id: 'next',
    label: 'Next in the course',
    items: nextLesson ? [catalog.get(nextLesson.id)] : [],
  };
}
