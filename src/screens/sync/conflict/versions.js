/** How the two songs of a conflict are presented. `key` is also the choice for resolveConflict. */
export const VERSIONS = [
  { key: 'original', letter: 'A', color: 'accentText' },
  { key: 'copy', letter: 'B', color: 'warning' },
];
