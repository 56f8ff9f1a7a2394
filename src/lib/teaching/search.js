import { foldText } from '../library/searchSongs';

/** A shorter roster fits on the screen and has no search field. */
export const MIN_SEARCHABLE_STUDENT_COUNT = 8;

/** Returns the `items` whose `getText(item)` contains every word of `searchText`. */
export function filterByText(items, searchText, getText) {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = foldText(getText(item));
    return words.every((word) => text.includes(word));
  });
}

export const searchStudents = (summaries, searchText) =>
  filterByText(summaries, searchText, ({ student }) => student.displayName);
