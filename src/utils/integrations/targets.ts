import type { IntegrationTarget, Project } from '../../api/schema.gen';

/** Returns `name`, numbered if a calendar already has it. Outlook refuses a repeated name. */
export function getUnusedName(name: string, targets: IntegrationTarget[]): string {
  const existingNames = new Set(targets.map((target) => target.name.toLowerCase()));
  let candidate = name;
  for (let suffix = 2; existingNames.has(candidate.toLowerCase()); suffix++) {
    candidate = `${name} ${suffix}`;
  }
  return candidate;
}

/** A folder target's name is its whole path. */
export function getFolderName({ name }: IntegrationTarget): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

/** Names who sees the items that the user's integration creates. */
export function describeAudience({
  visibility,
  role,
}: Pick<Project, 'visibility' | 'role'>): string {
  if (visibility === 'transparent') return 'everyone in this project';
  return role === 'owner'
    ? 'you and the people you assign'
    : 'you, the project owner and the people you assign';
}
