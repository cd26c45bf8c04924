import { avatarPalette, getAvatarColor } from '../../theme/palettes';

/**
 * Gives each user one color, distinct within each group, until the palette is exhausted.
 * Users are assigned in order of first appearance, which keeps the earlier ones' colors stable.
 */
export function assignAvatarColors(userIdGroups: string[][]): Map<string, string> {
  const groups = userIdGroups.map((group) => group.slice(0, avatarPalette.length));
  const colorsByUserId = new Map<string, string>();
  for (const userId of new Set(groups.flat())) {
    const teammateIds = groups.filter((group) => group.includes(userId)).flat();
    const usedColors = teammateIds.flatMap((id) => colorsByUserId.get(id) ?? []);
    colorsByUserId.set(userId, getAvatarColor(userId, usedColors));
  }
  return colorsByUserId;
}
