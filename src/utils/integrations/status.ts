import type { Integration, IntegrationErrorReason } from '../../api/schema.gen';
import type { ColorName } from '../../theme';
import { formatTimeAgo } from '../dates';
import { providerDetails } from './providers';

interface StatusBadge {
  label: string;
  color?: ColorName;
}

export function getStatusBadge({ state, errorReason }: Integration): StatusBadge {
  if (state === 'error') return { label: 'Needs attention', color: 'danger' };
  if (state === 'needs_target') return { label: 'Finish setup', color: 'warning' };
  if (errorReason === 'provider_unavailable') return { label: 'Retrying', color: 'warning' };
  if (errorReason) return { label: 'Needs attention', color: 'danger' };
  return { label: 'Connected', color: 'success' };
}

function describeTarget({ kind, target, itemType, accountName }: Integration): string {
  if (!target) return `Signed in as ${accountName}`;
  return {
    calendar: `Calendar “${target.name}”`,
    channel: `#${target.name} becomes ${itemType}s`,
    folder: `Folder “${target.name}”`,
  }[providerDetails[kind].targetKind];
}

/** "Calendar “Spring Fair” · synced 1 min ago". */
export function describeStatus(integration: Integration, nowMs: number): string {
  const { state, isSyncing, lastSyncAt } = integration;
  const subject = state === 'error' ? 'Access was withdrawn' : describeTarget(integration);
  if (isSyncing) return `${subject} · syncing…`;
  return lastSyncAt ? `${subject} · synced ${formatTimeAgo(lastSyncAt, nowMs)}` : subject;
}

/** Says what to fix. A withdrawn grant is covered by `describeStatus` and the banner. */
export function describeProblem({ kind, errorReason }: Integration): string | undefined {
  const { name, targetKind } = providerDetails[kind];
  const problems: Partial<Record<IntegrationErrorReason, string>> = {
    provider_unavailable: `${name} isn’t responding. Nothing is lost, and Tercet keeps trying.`,
    storage_full: `${name} is out of space. Free some up and syncing will continue.`,
    target_missing: `This ${targetKind} is no longer available. Choose another to keep syncing.`,
    target_forbidden:
      targetKind === 'channel'
        ? 'Tercet isn’t in this channel. Invite it in Slack, or choose another.'
        : `Tercet can no longer change this ${targetKind}. Restore its access, or choose another.`,
  };
  return errorReason && problems[errorReason];
}
