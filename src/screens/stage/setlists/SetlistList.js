import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { VirtualList } from '../../../components/ui/VirtualList';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { SetlistCard } from './SetlistCard';

const getSetlistId = (setlist) => setlist.id;
const renderSetlist = ({ item }) => <SetlistCard setlist={item} />;

/** A virtualized list of `setlists` between `children` and `footer`. */
export function SetlistList({ setlists, footer, children }) {
  const styles = useStyles(createStyles);
  const header = (
    <Column gap="md" style={styles.header}>
      {children}
      {setlists.length > 0 && <SectionLabel label="More setlists" />}
    </Column>
  );
  return (
    <Column isFlexible style={styles.column}>
      <VirtualList
        data={setlists}
        keyExtractor={getSetlistId}
        renderItem={renderSetlist}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.list}
      />
    </Column>
  );
}

const createStyles = ({ gutter }) => ({
  column: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  list: { paddingHorizontal: gutter, paddingBottom: spacingScale.xl },
  header: { paddingTop: spacingScale.xs, paddingBottom: spacingScale.md },
});
