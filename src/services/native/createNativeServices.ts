import type { Services } from '../Services';
import { nativeDataServices } from './dataServices';
import { nativeIntegrationServices } from './integrationServices';
import { nativeItemServices } from './itemServices';
import { nativeQuickNoteServices } from './quickNoteServices';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    ...nativeDataServices,
    ...nativeItemServices,
    ...nativeQuickNoteServices,
    ...nativeIntegrationServices,
  };
}
