import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { usePasswordResetStore } from '../../stores/passwordReset';
import { PasswordSheet } from './PasswordSheet';

/** Asks for a new password after a sign-in that began with "Forgot your password?". */
export function PasswordResetPrompt() {
  const user = useCurrentUser();
  const isRequested = usePasswordResetStore((state) => state.userId === user.id);
  if (!isRequested) return null;

  return (
    <PasswordSheet
      asksCurrentPassword={false}
      onClose={() => usePasswordResetStore.setState({ userId: null })}
    />
  );
}
