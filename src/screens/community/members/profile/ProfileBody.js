import { StyleSheet } from 'react-native';
import { ScreenBody } from '../../../../components/ui/Screen';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { SplitPanes } from '../../../../components/ui/SplitPanes';
import { Column } from '../../../../components/ui/Stack';
import { spacingScale } from '../../../../constants/tokens';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { MemberArrangements } from '../../MemberArrangements';
import { FollowButton } from '../FollowButton';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileCard } from './ProfileCard';

/** The profile above its arrangements, or beside them in a wide window. */
export function ProfileBody({ profile, isOwn, results }) {
  const { isSplit } = useWindowLayout();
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
  const list = <MemberArrangements ownerId={profile.id} results={results} header={header} />;
  if (!isSplit) return list;
  return (
    <SplitPanes secondPane={list}>
      <ScreenBody>{summary}</ScreenBody>
    </SplitPanes>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacingScale.md } });
