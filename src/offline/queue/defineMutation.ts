import type { ApiClient } from '../../api/apiClient';
import type { ApiError } from '../../api/ApiError';
import type { FileStorage } from '../../services/storage';
import type { Account } from '../Account';

/** The IDs from which the queue derives order and dependencies. */
export interface MutationTarget {
  id: string;
  projectId: string | null;
  itemId?: string;
}

export interface ApplyContext {
  userId: string;
  /** RFC 3339; stands in for the times that the server will assign. */
  queuedAt: string;
}

export interface SendContext {
  account: Account;
  fileStorage: FileStorage;
  onUploadProgress: (fraction: number) => void;
}

export interface MutationDescription {
  summary: string;
  /** Offered to copy when the change is refused. */
  typedText?: string;
}

/** One kind of queued write. `Variables` are stored as JSON, and outlive app updates. */
export interface MutationDefinition<
  Variables extends MutationTarget = MutationTarget,
  Entity = unknown,
  Response = Entity,
> {
  kind: string;
  operation: 'create' | 'update' | 'delete';
  /** Sends in a separate partition, so that a large file never delays an edit. */
  isUpload?: boolean;

  describe(variables: Variables): MutationDescription;
  /** Returns the entity as it will be. Pure and idempotent; undefined means absent. */
  apply(
    current: Entity | undefined,
    variables: Variables,
    context: ApplyContext,
  ): Entity | undefined;
  send(api: ApiClient, variables: Variables, context: SendContext): Promise<Response>;
  /** Stores the response in the cache. A delete that was answered with 404 has no response. */
  commit(account: Account, response: Response, variables: Variables): void | Promise<void>;

  /** Merges `next` into the entity's last entry, when that is of this kind and was never sent. */
  coalesce?(previous: Variables, next: Variables): Variables;
  /** Returns the variables to resend after a 409, or throws `error` to accept the refusal. */
  resolveConflict?(
    api: ApiClient,
    variables: Variables,
    error: ApiError,
    account: Account,
  ): Promise<Variables>;
  /** Names a durable file copy, which is deleted when the entry leaves the queue. */
  getFileUri?(variables: Variables): string;
  /** Entries that return the same key are sent in order, also across partitions and entities. */
  getOrderingKey?(variables: Variables): string | undefined;
  /** Names tags whose queued creation must be sent first. */
  getTagIds?(variables: Variables): string[];
  /** Replaces or removes a tag that will never exist, so that the rest of the change survives. */
  replaceTag?(variables: Variables, tagId: string, replacementId?: string): Variables;
  /** Returns the ID of a create's entity, where `send` may resolve with an existing one. */
  getSavedId?(response: Response): string;
}

/** The mutation kinds of one resource. */
export type MutationGroup<Entity> = Record<
  string,
  MutationDefinition<MutationTarget, Entity, unknown>
>;

export function defineMutation<Variables extends MutationTarget, Entity, Response = Entity>(
  definition: MutationDefinition<Variables, Entity, Response>,
): MutationDefinition<Variables, Entity, Response> {
  return definition;
}
