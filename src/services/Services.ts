import type { DataServices } from './dataServices';
import type { IntegrationServices } from './integrationServices';
import type { ItemServices } from './itemServices';
import type { QuickNoteServices } from './quickNoteServices';

/** Everything that differs between a phone, the browser preview and tests. */
export type Services = DataServices & ItemServices & QuickNoteServices & IntegrationServices;
