import { getAvatarColor } from '../../theme/palettes';

/**
 * Gives each user one color, distinct within each group while the palette lasts.
 * Users are assigned in order of first appearance, which keeps the earlier ones' colors stable.
 */
export function assignAvatarColors(userIdGroups: string[][]): Map<string, string> {
  const colorsByUserId = new Map<string, string>();
  for (const userId of new Set(userIdGroups.flat())) {
    const teammateIds = userIdGroups.filter((group) => group.includes(userId)).flat();
    const usedColors = teammateIds.flatMap((id) => colorsByUserId.get(id) ?? []);
    colorsByUserId.set(userId, getAvatarColor(userId, usedColors));
  }
  return colorsByUserId;
}
