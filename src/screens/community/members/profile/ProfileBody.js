import { StyleSheet } from 'react-native';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { Column } from '../../../../components/ui/Stack';
import { spacingScale } from '../../../../constants/tokens';
import { MemberArrangements } from '../../MemberArrangements';
import { FollowButton } from '../FollowButton';
import { SplitView, useIsSplit } from '../SplitView';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileCard } from './ProfileCard';

/** The profile above its arrangements, or beside them in a wide window. */
export function ProfileBody({ profile, isOwn, results }) {
  const isSplit = useIsSplit();
  const summary = (
    <>
      <ProfileCard profile={profile} isOwn={isOwn} />
      {isOwn ? <OwnProfileActions /> : <FollowButton member={profile} isProminent />}
    </>
  );
  const header = (
    <Column gap="md" style={styles.header}>
      {!isSplit && summary}
      <SectionLabel label="Arrangements" />
    </Column>
  );
  const list = (
    <MemberArrangements
      ownerId={profile.id}
      results={results}
      header={header}
      hasGutters={!isSplit}
    />
  );
  return isSplit ? <SplitView panel={summary}>{list}</SplitView> : list;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacingScale.md } });
