const MIN_PARAGRAPH_LINE_COUNT = 2;

function createSection({ heading = null, state, sourceIndex }, kind) {
  return { kind, heading, state, sourceIndex, entries: [], lyricCount: 0 };
}

const isOpenAndEmpty = (section) => section !== null && section.heading && section.lyricCount === 0;

// If verses are labelled, a section extends to the next label. If only choruses are, the text after
// a blank line is an unlabelled verse.
function hasLabelledVerses(entries) {
  const first = entries.find(
    ({ heading, content }) => heading || (content?.chordCount > 0 && content.text),
  );
  return (
    Boolean(first?.heading) &&
    entries.some(({ type, heading }) => type === 'heading' && heading.type === 'verse')
  );
}

/**
 * Groups parsed entries into sections in written order. `kind` is "environment" (between start and
 * end directives), "heading" (under a label), "paragraph" (unlabelled) or "recall" (`{chorus}`).
 */
export function groupSections(entries) {
  const isFullyLabelled = hasLabelledVerses(entries);
  const sections = [];
  const seenTypes = new Set();
  let section = null;

  function openSection(entry, kind) {
    if (section?.lyricCount > 0) closeSection();
    section = createSection(entry, kind);
    sections.push(section);
  }

  function closeSection() {
    if (section?.heading && section.lyricCount > 0) seenTypes.add(section.heading.type);
    section = null;
  }

  function endsAtBlankLine({ kind, heading, lyricCount }) {
    if (kind === 'paragraph') return true;
    if (kind === 'environment' || isFullyLabelled) return false;
    return lyricCount === 0 ? seenTypes.has(heading.type) : lyricCount >= MIN_PARAGRAPH_LINE_COUNT;
  }

  function addMarker(entry) {
    const isSameType = isOpenAndEmpty(section) && section.heading.type === entry.heading.type;
    if (entry.type === 'heading') {
      if (isSameType && section.kind === 'environment') section.heading = entry.heading;
      else openSection(entry, 'heading');
      return;
    }
    const kind = entry.type === 'recall' ? 'recall' : 'environment';
    // `{comment: Chorus}` directly before `{start_of_chorus}` or `{chorus}` labels that section.
    if (isSameType && section.kind === 'heading') section.kind = kind;
    else openSection(entry, kind);
    if (kind === 'recall') closeSection();
  }

  for (const entry of entries) {
    if (entry.content) {
      if (!section) openSection(entry, 'paragraph');
      section.entries.push(entry);
      if (entry.type === 'lyric') section.lyricCount += 1;
    } else if (entry.heading) {
      addMarker(entry);
    } else if (entry.type === 'sectionEnd' || (section && endsAtBlankLine(section))) {
      closeSection();
    }
  }
  return sections;
}
