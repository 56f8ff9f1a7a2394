/** `icon` is the filled Ionicons name. A tab with a `feature` is locked on plans that lack it. */
export const TABS = [
  {
    name: 'Learn',
    icon: 'school',
    getComponent: () => require('../screens/learn/LearnMapScreen').LearnMapScreen,
  },
  {
    name: 'Library',
    icon: 'musical-notes',
    getComponent: () => require('../screens/library/SongListScreen').SongListScreen,
  },
  {
    name: 'Stage',
    icon: 'mic',
    getComponent: () => require('../screens/stage/SetlistsScreen').SetlistsScreen,
  },
  {
    name: 'Teach',
    icon: 'easel',
    getComponent: () => require('../screens/teach/RosterScreen').RosterScreen,
    feature: 'teach',
  },
  {
    name: 'Community',
    icon: 'people',
    getComponent: () => require('../screens/community/FeedScreen').FeedScreen,
    feature: 'community',
  },
];
