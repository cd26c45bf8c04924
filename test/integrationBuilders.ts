import { buildUser, DEFAULT_PROJECT_ID } from './builders';

export function buildIntegration(overrides = {}) {
  const { id, displayName } = buildUser();
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    projectId: DEFAULT_PROJECT_ID,
    kind: 'google_calendar',
    installedBy: { id, displayName },
    accountName: 'ana@example.com',
    state: 'connected',
    target: { id: 'fair', name: 'Spring Fair' },
    isSyncing: false,
    ...overrides,
  };
}

/** `provider` overrides the status of all four providers. */
export function buildOverview({ provider = {}, ...overrides } = {}) {
  return {
    providers: ['google_calendar', 'outlook_calendar', 'slack', 'dropbox'].map((kind) => ({
      kind,
      isAvailable: true,
      isPermitted: true,
      ...provider,
    })),
    hasEntitlement: true,
    integrations: [],
    ...overrides,
  };
}

export function buildSubscription(overrides = {}) {
  return { entitlement: 'free', expiresAt: null, canPurchase: true, ...overrides };
}
