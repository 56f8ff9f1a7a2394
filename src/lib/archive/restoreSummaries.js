import { PLANS } from '../../constants/plans';
import { formatCount } from '../format';

function joinPhrases(phrases) {
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`
    : (phrases[0] ?? '');
}

/** Returns "5 songs, 1 setlist and 2 tracks" for a restore plan, or "" if it has none of these. */
export function formatRestoredCounts({ songs, setlists, audioFiles }) {
  const countsByNoun = { song: songs.length, setlist: setlists.length, track: audioFiles.length };
  return joinPhrases(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

/** Describes the remaining capacity of `tier` for each count in `exceededCounts` (findExceededCounts). */
export function formatRemainingCapacity(tier, { songs, setlists }, exceededCounts) {
  const formatCapacity = ({ remainingCount }, noun) =>
    remainingCount === 0 ? `no more ${noun}s` : formatCount(remainingCount, `more ${noun}`);
  const phrases = [
    exceededCounts.songCount && formatCapacity(songs, 'song'),
    exceededCounts.setlistCount && formatCapacity(setlists, 'setlist'),
  ];
  return `The ${PLANS[tier].name} plan has room for ${joinPhrases(phrases.filter(Boolean))}.`;
}
