import type { CoverColor } from '../api/schema.gen';

/** Colors that are the same in both themes. */
export const brandColors = {
  navy: '#05222F',
  white: '#FFFFFF',
  check: '#5FD3A2',
  dot: '#F4C724',
  ring: '#4CCFCF',
} as const;

export const coverColors: Record<CoverColor, string> = {
  teal: '#1D9C94',
  blue: '#2F7FD1',
  violet: '#6B5FD3',
  rose: '#C9507E',
  orange: '#C4693B',
  amber: '#B98A14',
  green: '#3E9A55',
  slate: '#5A7486',
};

export const tagPalette = [
  { name: 'Teal', color: '#4CCFCF' },
  { name: 'Green', color: '#5FD3A2' },
  { name: 'Yellow', color: '#F4C724' },
  { name: 'Orange', color: '#FFA45C' },
  { name: 'Red', color: '#FF9A94' },
  { name: 'Pink', color: '#F5A3D7' },
  { name: 'Purple', color: '#C3B5FF' },
  { name: 'Blue', color: '#8CC8FF' },
] as const;

/** For the members of a project who find every tag color taken. */
const extraAvatarColors = [
  '#B5DB57',
  '#D9B48F',
  '#7C9CFF',
  '#FF74A8',
  '#E6ECEF',
  '#D482F2',
  '#FFF0A0',
  '#8FA8B5',
];

export const avatarPalette = [...tagPalette.map(({ color }) => color), ...extraAvatarColors];

function selectTagColor(index: number): string {
  return (tagPalette[index % tagPalette.length] ?? tagPalette[0]).color;
}

/** Returns the default color for a project's next tag. */
export function getNextTagColor(tagCount: number): string {
  return selectTagColor(tagCount);
}

/** Returns the color that `userId` hashes to, or the next one that is not in `usedColors`. */
export function getAvatarColor(userId: string, usedColors: readonly string[] = []): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const candidates = [
    ...tagPalette.map((_, offset) => selectTagColor(checksum + offset)),
    ...extraAvatarColors,
  ];
  return candidates.find((color) => !usedColors.includes(color)) ?? selectTagColor(checksum);
}
