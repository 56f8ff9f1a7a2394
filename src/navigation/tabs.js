import { FeedScreen } from '../screens/community/FeedScreen';
import { LearnMapScreen } from '../screens/learn/LearnMapScreen';
import { SongListScreen } from '../screens/library/SongListScreen';
import { SetlistsScreen } from '../screens/stage/SetlistsScreen';
import { RosterScreen } from '../screens/teach/RosterScreen';

/** `icon` is the filled Ionicons name. A tab with a `feature` is locked on plans that lack it. */
export const TABS = [
  { name: 'Learn', icon: 'school', component: LearnMapScreen },
  { name: 'Library', icon: 'musical-notes', component: SongListScreen },
  { name: 'Stage', icon: 'mic', component: SetlistsScreen },
  { name: 'Teach', icon: 'easel', component: RosterScreen, feature: 'teach' },
  { name: 'Community', icon: 'people', component: FeedScreen, feature: 'community' },
];
