import { useState } from 'react';
import { ActionSheet } from '../../../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../../components/ui/IconButton';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useRunAction } from '../../../../hooks/useRunAction';
import { ReportSheet } from '../../ReportSheet';

/** The header button of another player's profile, with its sheets. */
export function MemberMenu({ profile, isBlocked }) {
  const { blockMember, unblockMember } = useStoreActions('members');
  const runAction = useRunAction();
  const [sheetName, setSheetName] = useState(null);
  const getSheetProps = (name) => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More"
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={profile.displayName}
        subtitle={`@${profile.handle}`}
        actions={[
          { label: 'Report', icon: 'flag-outline', onPress: () => setSheetName('report') },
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
                onPress: () => setSheetName('block'),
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
