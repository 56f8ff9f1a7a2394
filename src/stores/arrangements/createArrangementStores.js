import { createArrangementStore } from './createArrangementStore';
import { createFeedStore } from './createFeedStore';

export function createArrangementStores(dependencies, stores) {
  return {
    arrangements: createArrangementStore(dependencies, stores),
    feeds: createFeedStore(dependencies, stores),
  };
}
