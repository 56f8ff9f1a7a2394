import { ActionSheet } from '../../../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../../components/ui/IconButton';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useSheetGroup } from '../../../../hooks/useSheetGroup';
import { ReportSheet } from '../../ReportSheet';

/** The header button of another player's profile, with its sheets. */
export function MemberMenu({ profile, isBlocked }) {
  const { blockMember, unblockMember } = useStoreActions('members');
  const runAction = useRunAction();
  const { openSheet, getSheetProps } = useSheetGroup();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More"
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={profile.displayName}
        subtitle={`@${profile.handle}`}
        actions={[
          { label: 'Report', icon: 'flag-outline', onPress: () => openSheet('report') },
          isBlocked
            ? {
                label: 'Unblock',
                icon: 'ban-outline',
                onPress: () => runAction(() => unblockMember(profile)),
              }
            : {
                label: 'Block',
                icon: 'ban-outline',
                isDestructive: true,
                onPress: () => openSheet('block'),
              },
        ]}
      />
      <ReportSheet {...getSheetProps('report')} targetType="profile" targetId={profile.id} />
      <ConfirmSheet
        {...getSheetProps('block')}
        title="Block this player?"
        subtitle={`@${profile.handle}`}
        message="You won’t see their arrangements, and neither of you can follow the other. We don’t tell them."
        confirmLabel="Block player"
        onConfirm={() => runAction(() => blockMember(profile))}
      />
    </>
  );
}
