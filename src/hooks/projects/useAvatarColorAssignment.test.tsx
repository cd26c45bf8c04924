import { waitFor } from '@testing-library/react-native';

import { buildMember, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { renderScreen } from '../../../test/renderScreen';
import { useAvatarColorStore } from '../../stores/avatarColors';
import { useAvatarColorAssignment } from './useAvatarColorAssignment';

function AvatarColorAssignment() {
  useAvatarColorAssignment();
  return null;
}

test('twelve members of one project get twelve colors', async () => {
  const members = Array.from({ length: 12 }, (_, index) => buildMember({ userId: `id-${index}` }));
  const backend = createFakeBackend().seed({ projects: [buildProject()], members });

  await renderScreen(AvatarColorAssignment, { backend });

  await waitFor(() => {
    const { colorsByUserId } = useAvatarColorStore.getState();
    expect(new Set(colorsByUserId.values()).size).toBe(12);
  });
});
