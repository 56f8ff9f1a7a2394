import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column } from '../../../components/ui/Stack';
import { useStyles } from '../../../hooks/useStyles';
import { sizes, spacingScale } from '../../../constants/tokens';
import { DetailsPane } from './DetailsPane';
import { ExercisesPane } from './ExercisesPane';
import { PagesPane } from './PagesPane';

const PANES = [
  { value: 'details', label: 'Details', Pane: DetailsPane },
  { value: 'pages', label: 'Pages', Pane: PagesPane },
  { value: 'exercises', label: 'Exercises', Pane: ExercisesPane },
];

/** `selection` is `{ pane, index }`; `index` is the open page or exercise. */
export function BuilderPanes({ selection: { pane, index }, onSelect, footer }) {
  const styles = useStyles(createStyles);
  const { Pane } = PANES.find(({ value }) => value === pane);
  return (
    <>
      <Column style={styles.switcher}>
        <SegmentedControl
          accessibilityLabel="Part of the lesson"
          options={PANES}
          value={pane}
          onChange={(value) => onSelect({ pane: value, index: 0 })}
        />
      </Column>
      <Pane openIndex={index} onOpenIndex={(nextIndex) => onSelect({ pane, index: nextIndex })} />
      {footer}
    </>
  );
}

const createStyles = ({ gutter }) => ({
  switcher: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
    paddingBottom: spacingScale.sm,
  },
});
