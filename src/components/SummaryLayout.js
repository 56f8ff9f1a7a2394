import { ScrollView } from 'react-native';
import { spacingScale } from '../constants/tokens';
import { useAppearance } from '../contexts/AppearanceContext';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { ScreenBody, ScreenFooter } from './ui/Screen';
import { SplitPanes } from './ui/SplitPanes';
import { VirtualList } from './ui/VirtualList';

/**
 * The body of a screen with a `summary`, its `actions` and the details that they concern. A split
 * window shows summary and actions beside `renderDetails(null)`. A narrow one shows
 * `renderDetails(summary)` above the actions.
 */
export function SummaryLayout({ summary, actions, renderDetails }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const { isSplit, isLandscape } = useWindowLayout();
  const footer = actions && <ScreenFooter>{actions}</ScreenFooter>;
  if (!isSplit) {
    return (
      <>
        {renderDetails(summary)}
        {footer}
      </>
    );
  }
  return (
    <SplitPanes isSecondPaneWide={isTablet && isLandscape} secondPane={renderDetails(null)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.summary}
        contentContainerStyle={styles.summaryContent}
      >
        {summary}
      </ScrollView>
      {footer}
    </SplitPanes>
  );
}

/** A SummaryLayout whose details are `children`, in a ScreenBody. */
export function SummaryBody({ children, ...layoutProps }) {
  const renderBody = (header) => (
    <ScreenBody>
      {header}
      {children}
    </ScreenBody>
  );
  return <SummaryLayout {...layoutProps} renderDetails={renderBody} />;
}

/** A SummaryLayout whose details are a VirtualList of `listProps`, under `listLabel`. */
export function SummaryList({ summary, actions, listLabel, ...listProps }) {
  const styles = useStyles(createStyles);
  const renderList = (header) => (
    <VirtualList
      ListHeaderComponent={
        <>
          {header}
          {listLabel}
        </>
      }
      ListHeaderComponentStyle={styles.listHeader}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...listProps}
    />
  );
  return <SummaryLayout summary={summary} actions={actions} renderDetails={renderList} />;
}

const createStyles = ({ gutter }) => ({
  // The actions follow a short summary directly, and stay in view while a long one scrolls.
  summary: { flexGrow: 0 },
  summaryContent: {
    gap: spacingScale.md,
    paddingHorizontal: gutter,
    paddingVertical: spacingScale.xs,
  },
  listHeader: { gap: spacingScale.md },
  list: { paddingHorizontal: gutter, paddingTop: spacingScale.xs, paddingBottom: spacingScale.xl },
});
