import { formatCount } from '../../format';

/** Returns the line under the title of a lesson. */
export function describeProgress(lesson, { attempts, bestScore, pageIndex }) {
  if (attempts > 0) return `Best score ${bestScore}% · ${formatCount(attempts, 'attempt')}`;
  const pageCount = listLessonPages(lesson).length;
  return pageIndex > 0
    ? `Page ${Math.min(pageIndex + 1, pageCount)} of ${pageCount}`
    : formatCount(pageCount, 'page');
}

/** Returns the pages of `lesson`, followed by a page with `isTask` if it has a closing task. */
export function listLessonPages({ pages, task }) {
  return task
    ? [...pages, { title: 'On your guitar', text: task, figure: null, isTask: true }]
    : pages;
}
