/** The texts for each kind of findDuplicates. */
export const DUPLICATE_TEXTS = {
  identical: { label: 'Already in your library', message: 'This song is already in your library.' },
  repeated: { label: 'Twice in this import', message: 'This song appears earlier in this import.' },
  sameTitle: {
    label: 'You have another version',
    message: 'Your library has another version of this song. Saving keeps both.',
  },
  repeatedTitle: {
    label: 'Another version is in this import',
    message: 'Another version of this song appears earlier in this import. You can save both.',
  },
};
