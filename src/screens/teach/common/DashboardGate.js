import { AccountGate } from '../../../components/remote/AccountGate';
import { ConnectionNotice } from '../../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../../components/remote/RemoteContent';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** Renders `children(dashboard)` under any connection notice, or the state that explains its absence. */
export function DashboardGate({ results, dashboard, children }) {
  const styles = useStyles(createStyles);
  return (
    <AccountGate
      feature="teach"
      icon="easel-outline"
      title="Teach with Strumcue"
      message="Invite your students, assign lessons and see how each of them is getting on. They can join on any plan."
    >
      <RemoteContent results={results} subject="your students">
        {() => (
          <>
            <ConnectionNotice results={results} style={styles.notice} />
            {children(dashboard)}
          </>
        )}
      </RemoteContent>
    </AccountGate>
  );
}

const createStyles = ({ gutter }) => ({
  notice: { marginHorizontal: gutter, marginBottom: spacingScale.sm },
});
