import { assertPlayedLineCount, assertRepeatCount } from '../chartLimits';
import { parseLabel } from './headings';

const getInitials = (name) =>
  name
    .match(/\b[a-z]|\d+/gi)
    ?.join('')
    .toLowerCase();

// A recalled line keeps its own key and metre, and follows {transpose} and {tempo} changes made
// between its section and the recall.
function recallEntries(source, recallState) {
  if (source.state === recallState) return source.entries;
  return source.entries.map((entry) => ({
    ...entry,
    state: {
      ...entry.state,
      shift: entry.state.shift - source.state.shift + recallState.shift,
      bpm: entry.state.bpm === source.state.bpm ? recallState.bpm : entry.state.bpm,
    },
  }));
}

function expandRecalls(sections) {
  const latestById = new Map();
  const latestByType = new Map();
  let lineCount = 0;
  return sections.map((section) => {
    const { heading, lyricCount, entries } = section;
    if (heading && lyricCount > 0) {
      latestById.set(heading.id, section);
      latestByType.set(heading.type, section);
    }
    const isEmpty = lyricCount === 0 && entries.every(({ type }) => type === 'comment');
    if (!heading || !isEmpty) return section;

    const isUnnumbered = heading.id === heading.type;
    const namedSource = heading.isDefault ? undefined : latestById.get(heading.id);
    const canUseType = isUnnumbered || heading.type === 'chorus';
    const source = namedSource ?? (canUseType ? latestByType.get(heading.type) : undefined);
    if (!source) return section;
    lineCount += source.entries.length;
    assertPlayedLineCount(lineCount);
    return {
      ...section,
      heading: heading.isDefault ? { ...heading, name: source.heading.name } : heading,
      entries: [...entries, ...recallEntries(source, section.state)],
      lyricCount: source.lyricCount,
    };
  });
}

// `flow` lists sections by name ("Verse 1, Chorus") or by initials ("V1 C"). It is ignored unless
// every item names a section.
function applyFlow(sections, flow) {
  const sectionsByName = new Map();
  for (const section of sections.filter(({ heading }) => heading)) {
    for (const name of [section.heading.id, getInitials(section.heading.name)]) {
      if (!sectionsByName.has(name)) sectionsByName.set(name, section);
    }
  }
  const items = flow.split(flow.includes(',') ? ',' : ' ').filter((item) => item.trim());
  const flowSections = items.map((item) => {
    const { id, repeatCount } = parseLabel(item.trim());
    const section = sectionsByName.get(id);
    return section && repeatCount > 1
      ? { ...section, heading: { ...section.heading, repeatCount } }
      : section;
  });
  if (items.length === 0 || flowSections.includes(undefined)) return sections;
  return [...sections.filter(({ heading }) => !heading), ...flowSections];
}

/** Returns `sections` in played order, with recalls, `flow` and section repeats expanded. */
export function orderSections(sections, flow) {
  const recalledSections = expandRecalls(sections);
  const playedSections = [];
  let lineCount = 0;
  for (const section of flow ? applyFlow(recalledSections, flow) : recalledSections) {
    const repeatCount = section.lyricCount > 0 ? (section.heading?.repeatCount ?? 1) : 1;
    assertRepeatCount(repeatCount);
    lineCount += repeatCount * (section.entries.length + (section.heading ? 1 : 0));
    assertPlayedLineCount(lineCount);
    for (let passIndex = 0; passIndex < repeatCount; passIndex += 1) playedSections.push(section);
  }
  return playedSections;
}
