import type { TextDraftOptions } from '../drafts/useDraftText';

export function getNewCommentDraftOptions(projectId: string, itemId: string): TextDraftOptions {
  const route = { name: 'ItemDetail', params: { projectId, itemId } };
  return { key: `newComment/${itemId}`, summary: 'Add a comment', projectId, itemId, route };
}

export function getNewStepDraftOptions(projectId: string, itemId: string): TextDraftOptions {
  const route = { name: 'ItemDetail', params: { projectId, itemId } };
  return { key: `newStep/${itemId}`, summary: 'Add a step', projectId, itemId, route };
}
