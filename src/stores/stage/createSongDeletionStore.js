import { createStore } from 'zustand/vanilla';
import { findSetlistsWithSong } from '../../lib/stage/setlists';

/** Holds the question that is asked before deleting a song that setlists use. */
export function createSongDeletionStore({ setlistStore }) {
  return createStore((setState, getState) => ({
    /** null, or `{ song, setlists, resolve }`. */
    question: null,

    /** Resolves to whether `song` may be deleted: at once if no setlist uses it. */
    async confirmDeletion(song) {
      const setlists = findSetlistsWithSong(setlistStore.getState().setlists, song.id);
      if (setlists.length === 0) return true;
      return new Promise((resolve) => setState({ question: { song, setlists, resolve } }));
    },

    answerQuestion(isConfirmed) {
      getState().question?.resolve(isConfirmed);
      setState({ question: null });
    },
  }));
}
