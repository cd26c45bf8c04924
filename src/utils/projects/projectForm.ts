import { z } from 'zod/v3';

import type { CoverColor, CoverPattern, Project, UpdateProjectRequest } from '../../api/schema.gen';
import { createRequiredTextSchema, createTextSchema } from '../validation';

export const coverColorNames = [
  'teal',
  'violet',
  'orange',
  'blue',
  'rose',
  'green',
  'amber',
  'slate',
] as const satisfies CoverColor[];
export const coverPatternNames = [
  'circles',
  'waves',
  'stripes',
  'dots',
  'grid',
  'peaks',
] as const satisfies CoverPattern[];

export const projectFormSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter a name for the project.'),
  description: createTextSchema(2000),
  visibility: z.enum(['private', 'transparent']),
  cover: z.object({ color: z.enum(coverColorNames), pattern: z.enum(coverPatternNames) }),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;

/** Varies the cover with `projectCount`, so that a user's projects look different by default. */
export function createBlankProject(projectCount: number): ProjectFormValues {
  return {
    name: '',
    description: '',
    visibility: 'private',
    cover: {
      color: coverColorNames[projectCount % coverColorNames.length] ?? 'teal',
      pattern: coverPatternNames[projectCount % coverPatternNames.length] ?? 'circles',
    },
  };
}

export function getProjectFormValues({
  name,
  description,
  visibility,
  cover,
}: Project): ProjectFormValues {
  return { name, description, visibility, cover };
}

/** Returns only the changed fields, so that an edit never reverts one made on another device. */
export function getProjectPatch(
  initial: ProjectFormValues,
  edited: ProjectFormValues,
): UpdateProjectRequest {
  const isCoverChanged =
    edited.cover.color !== initial.cover.color || edited.cover.pattern !== initial.cover.pattern;

  return {
    ...(edited.name !== initial.name && { name: edited.name }),
    ...(edited.description !== initial.description && { description: edited.description }),
    ...(edited.visibility !== initial.visibility && { visibility: edited.visibility }),
    ...(isCoverChanged && { cover: edited.cover }),
  };
}
