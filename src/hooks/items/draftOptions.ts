import type { TextDraftOptions } from '../drafts/useDraftText';

export function getNewCommentDraftOptions(projectId: string, itemId: string): TextDraftOptions {
  const route = { name: 'ItemDetail', params: { projectId, itemId } };
  return { key: `newComment/${itemId}`, summary: 'Add a comment', projectId, itemId, route };
}

export function getNewStepDraftOptions(projectId: string, itemId: string): TextDraftOptions {
  const route = { name: 'ItemDetail', params: { projectId, itemId } };
  return { key: `newStep/${itemId}`, summary: 'Add a step', projectId, itemId, route };
}

/** Without `projectId`, it is the key of the quick add in which the user chooses the project. */
export function getQuickAddDraftKey(projectId?: string): string {
  return `quickAdd/${projectId ?? 'anyProject'}`;
}
