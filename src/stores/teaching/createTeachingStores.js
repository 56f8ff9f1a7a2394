import { createTeachingStore } from './createTeachingStore';
import { startLessonPublisher } from './startLessonPublisher';

export function createTeachingStores(dependencies, stores) {
  startLessonPublisher(stores);
  return { teaching: createTeachingStore(dependencies, stores) };
}
