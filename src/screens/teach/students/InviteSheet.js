import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Icon } from '../../../components/ui/Icon';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatInviteCode } from '../../../lib/student/inviteCodes';
import { formatInviteMessage, getInviteValidity } from '../../../lib/teaching/invites';
import { InviteCodeCard } from './InviteCodeCard';

function ValidInvite({ student, remainingDayCount }) {
  const { clipboard, links } = useServices();
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const url = links.getInviteUrl(student.inviteCode);
  const formattedCode = formatInviteCode(student.inviteCode);

  async function copyLink() {
    await clipboard.writeText(url);
    showToast({ message: 'Link copied' });
  }
  const shareLink = () =>
    links.shareText(formatInviteMessage({ teacherName: student.teacherName, url, formattedCode }));

  return (
    <>
      <InviteCodeCard
        url={url}
        formattedCode={formattedCode}
        remainingDayCount={remainingDayCount}
      />
      <Row gap="md">
        <Icon name="shield-checkmark-outline" color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
          {student.displayName} signs in and accepts. You then see progress and scores on the
          lessons you assign. The code works once.
        </AppText>
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="raised"
          style={FLEXIBLE}
          onPress={() => runAction(copyLink)}
        />
        <Button
          label="Share link"
          icon="share-outline"
          style={FLEXIBLE}
          onPress={() => runAction(shareLink)}
        />
      </Row>
    </>
  );
}

function PendingInvite({ student }) {
  const isOffline = useAppStore('outbox', (outbox) => outbox.isOffline);
  if (!isOffline)
    return (
      <EmptyView icon="qr-code-outline" title="Making a code…" message="This takes a moment." />
    );
  return (
    <EmptyView
      icon="cloud-offline-outline"
      color="warning"
      title="The code is on its way"
      message={`${student.displayName} is on your roster, and you can already assign lessons. The code appears when you’re back online.`}
    />
  );
}

function InviteContent({ student, onClose }) {
  const { clock } = useServices();
  const { renewInvite } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const [startRenewal, isRenewing] = useBusyAction(async () => {
    await renewInvite(student.id);
    showToast({ message: 'The old code no longer works' });
  });

  if (student.status === 'joined') {
    return (
      <EmptyView
        icon="checkmark"
        color="success"
        title={`${student.displayName} has joined`}
        message="The lessons you assign appear in their Learn tab."
        action={{ label: 'Done', variant: 'filled', onPress: onClose }}
      />
    );
  }
  const { state, remainingDayCount } = getInviteValidity(student, clock.getTimestampMs());
  const renewal = { label: 'Make a new code', isBusy: isRenewing, onPress: () => startRenewal() };
  if (state === 'pending') return <PendingInvite student={student} />;
  if (state === 'expired') {
    return (
      <EmptyView
        icon="time-outline"
        color="warning"
        title="This invite has expired"
        message="A code lasts 14 days. The lessons you assigned are kept."
        action={{ ...renewal, variant: 'filled' }}
      />
    );
  }
  return (
    <>
      <ValidInvite student={student} remainingDayCount={remainingDayCount} />
      <Button variant="plain" {...renewal} />
    </>
  );
}

/** Follows `student` live, from waiting for the code to joining. The server's refusal makes it undefined. */
export function InviteSheet({ student, isVisible, onClose }) {
  if (!student || student.status === 'removed') return null;
  return (
    <BottomSheet
      title={`Invite ${student.displayName}`}
      subtitle="Students can join on any plan"
      isVisible={isVisible}
      onClose={onClose}
    >
      <InviteContent student={student} onClose={onClose} />
    </BottomSheet>
  );
}
