import { ScreenFooter } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useIsBodySplit } from '../hooks/useIsBodySplit';
import { DetailsPane } from './DetailsPane';
import { ExercisesPane } from './ExercisesPane';
import { PagesPane } from './PagesPane';

const PANES = [
  { value: 'details', label: 'Details', Pane: DetailsPane },
  { value: 'pages', label: 'Pages', Pane: PagesPane },
  { value: 'exercises', label: 'Exercises', Pane: ExercisesPane },
];
const ACTIONS_WIDTH = 340;

/**
 * `selection` is `{ pane, index }`; `index` is the open page or exercise. In landscape `actions`
 * share the row of the segments instead of a footer, which leaves more height above the keyboard.
 */
export function BuilderPanes({ selection: { pane, index }, onSelect, actions }) {
  const styles = useStyles(createStyles);
  const isSplit = useIsBodySplit();
  const { Pane } = PANES.find(({ value }) => value === pane);
  return (
    <>
      <Row gap="xl" style={[styles.toolbar, !isSplit && styles.readable]}>
        <SegmentedControl
          accessibilityLabel="Part of the lesson"
          options={PANES}
          value={pane}
          onChange={(value) => onSelect({ pane: value, index: 0 })}
          style={FLEXIBLE}
        />
        {isSplit && (
          <Column gap="sm" style={styles.actions}>
            {actions}
          </Column>
        )}
      </Row>
      <Pane openIndex={index} onOpenIndex={(nextIndex) => onSelect({ pane, index: nextIndex })} />
      {!isSplit && <ScreenFooter>{actions}</ScreenFooter>}
    </>
  );
}

const createStyles = ({ gutter }) => ({
  toolbar: { paddingHorizontal: gutter, paddingBottom: spacingScale.sm },
  readable: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  actions: { width: ACTIONS_WIDTH },
});
