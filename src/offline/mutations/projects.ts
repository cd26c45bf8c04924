import type {
  CreateProjectRequest,
  Project,
  ProjectPermissions,
  UpdateProjectRequest,
  UserSummary,
} from '../../api/schema.gen';
import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';
import { joinTypedText } from './joinTypedText';

/** `projectId` equals `id`, which puts the entry ahead of the project's content. */
interface ProjectTarget {
  id: string;
  projectId: string;
}

export const OWNER_PERMISSIONS: ProjectPermissions = {
  canManageProjectFilters: true,
  canInstallIntegrations: true,
  allowedProviders: ['google_calendar', 'outlook_calendar', 'slack', 'dropbox'],
};

function commitProject(account: Account, project: Project): void {
  upsertRow(account.queryClient, queryKeys.projects, project, []);
  account.feed.trackProject(project);
}

const create = defineMutation<
  ProjectTarget & { owner: UserSummary; body: CreateProjectRequest },
  Project
>({
  kind: 'project.create',
  operation: 'create',
  describe: ({ body: { name, description } }) => ({
    summary: `Create project “${name}”`,
    typedText: joinTypedText([name, description]),
  }),
  apply: (current, { id, owner, body }, { queuedAt }) =>
    current ?? {
      id,
      ownerId: owner.id,
      owner,
      name: body.name,
      description: body.description ?? '',
      visibility: body.visibility ?? 'private',
      cover: body.cover ?? { color: 'teal', pattern: 'circles' },
      role: 'owner',
      permissions: OWNER_PERMISSIONS,
      openItemCount: 0,
      overdueItemCount: 0,
      doneItemCount: 0,
      totalItemCount: 0,
      memberCount: 1,
      members: [owner],
      version: 0,
      changeCursor: '',
      createdAt: queuedAt,
    },
  send: (api, { id, body }) => api.post('/projects', { body: { ...body, id } }),
  commit: commitProject,
});

const update = defineMutation<ProjectTarget & { patch: UpdateProjectRequest }, Project>({
  kind: 'project.update',
  operation: 'update',
  describe: ({ patch: { name, description } }) => ({
    summary: 'Edit project details',
    typedText: joinTypedText([name, description]),
  }),
  apply: (current, { patch }) =>
    current && {
      ...current,
      name: patch.name ?? current.name,
      description: patch.description ?? current.description,
      visibility: patch.visibility ?? current.visibility,
      cover: patch.cover ?? current.cover,
    },
  send: (api, { id, patch }) => api.patch('/projects/{id}', { path: { id }, body: patch }),
  commit: commitProject,
});

export const projectMutations = { create, update };
