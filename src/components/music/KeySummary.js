import { formatAccidentals } from '../../lib/music/notes';
import { AppText } from '../ui/AppText';

// An undefined maxFontSizeMultiplier inherits the limit of the enclosing text.
const Emphasis = ({ children }) => (
  <AppText variant="captionStrong" maxFontSizeMultiplier={undefined}>
    {children}
  </AppText>
);

/** "Sounds in G · Capo 2 · F shapes", for use inside an AppText of the caption variant. */
export function KeySummary({ chart, capo }) {
  return (
    <>
      Sounds in <Emphasis>{formatAccidentals(chart.soundingKey)}</Emphasis>
      {capo > 0 && (
        <>
          {' · '}Capo <Emphasis>{capo}</Emphasis>
          {' · '}
          <Emphasis>{formatAccidentals(chart.shapeKey)}</Emphasis> shapes
        </>
      )}
    </>
  );
}
