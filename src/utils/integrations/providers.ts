import type { IntegrationProvider } from '../../api/schema.gen';

export type TargetKind = 'calendar' | 'channel' | 'folder';

interface ProviderDetails {
  name: string;
  icon: `logo-${'google' | 'microsoft' | 'slack' | 'dropbox'}`;
  targetKind: TargetKind;
  purpose: string;
}

const CALENDAR_PURPOSE = 'Sync this project’s events both ways.';

export const providerDetails: Record<IntegrationProvider, ProviderDetails> = {
  google_calendar: {
    name: 'Google Calendar',
    icon: 'logo-google',
    targetKind: 'calendar',
    purpose: CALENDAR_PURPOSE,
  },
  outlook_calendar: {
    name: 'Outlook Calendar',
    icon: 'logo-microsoft',
    targetKind: 'calendar',
    purpose: CALENDAR_PURPOSE,
  },
  slack: {
    name: 'Slack',
    icon: 'logo-slack',
    targetKind: 'channel',
    purpose: 'Turn messages into tasks, events or notes.',
  },
  dropbox: {
    name: 'Dropbox',
    icon: 'logo-dropbox',
    targetKind: 'folder',
    purpose: 'Keep attachments in a folder you choose.',
  },
};
