import { Avatar } from '../../../components/ui/Avatar';

/** Only a student who has joined has a colour. */
export function StudentAvatar({ student }) {
  return (
    <Avatar
      name={student.displayName}
      color={student.status === 'joined' ? undefined : 'textSecondary'}
    />
  );
}
