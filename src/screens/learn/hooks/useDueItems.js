import { useAppStore } from '../../../contexts/StoresContext';
import { listDueItems } from '../../../lib/learning/progress/reviewQueue';
import { useLessonsById } from './useLessons';
import { useTodayId } from '../../../hooks/useTodayId';

/** Returns the review items of today's next review. */
export function useDueItems() {
  const items = useAppStore('review', (state) => state.items);
  return listDueItems(items, useLessonsById(), useTodayId());
}
