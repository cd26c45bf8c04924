import { getActionFromState, type LinkingOptions } from '@react-navigation/native';

import { inboxLinks } from './areas/inbox';
import { integrationLinks } from './areas/integrations';
import { itemLinks } from './areas/items';
import { planningLinks } from './areas/planning';
import { projectLinks } from './areas/projects';
import { quickNoteLinks } from './areas/quickNotes';
import { transferLinks } from './areas/transfer';
import { RETURN_IF_OPEN } from './returnIfOpen';
import type { RootRoutes } from './types';

/** A URL that matches no path, such as a browser session's return URL, changes nothing. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['tercet://'],
  getActionFromState(state, config) {
    const action = getActionFromState(state, config);
    if (action?.type !== 'NAVIGATE') return action;
    return { ...action, payload: { ...action.payload, ...RETURN_IF_OPEN } };
  },
  config: {
    // Puts Home under a linked screen, so that Back works after a cold start.
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Projects: 'projects', Focus: 'focus', Inbox: 'inbox' } },
      ...inboxLinks,
      ...integrationLinks,
      ...itemLinks,
      ...planningLinks,
      ...projectLinks,
      ...quickNoteLinks,
      ...transferLinks,
    },
  },
};
