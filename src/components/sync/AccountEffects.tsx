import { usePendingPhoto } from '../../hooks/attachments/usePendingPhoto';
import { useAlertResponses } from '../../hooks/inbox/useAlertResponses';
import { useDeviceAlerts } from '../../hooks/inbox/useDeviceAlerts';
import { useAvatarColorAssignment } from '../../hooks/projects/useAvatarColorAssignment';
import { useUserRefresh } from '../../hooks/session/useUserRefresh';
import { useRefusalMessages } from '../../hooks/sync/useRefusalMessages';

/** The background work of a signed-in app that needs navigation. It renders nothing. */
export function AccountEffects() {
  useUserRefresh();
  useRefusalMessages();
  useDeviceAlerts();
  useAlertResponses();
  useAvatarColorAssignment();
  usePendingPhoto();
  return null;
}
