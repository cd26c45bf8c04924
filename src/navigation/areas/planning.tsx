import { FilterEditorScreen } from '../../views/filters/FilterEditorScreen';
import { FiltersScreen } from '../../views/filters/FiltersScreen';
import { SearchScreen } from '../../views/search/SearchScreen';
import { editorScreenOptions } from '../screenOptions';
import { Stack } from '../Stack';

/** Without `projectId`, a screen covers all of the user's projects. A link carries no params. */
export type PlanningRoutes = {
  Filters: { projectId?: string } | undefined;
  FilterEditor: { projectId?: string; filterId?: string } | undefined;
  Search: { projectId?: string } | undefined;
};

export const planningScreens = (
  <>
    <Stack.Screen name="Filters" component={FiltersScreen} />
    <Stack.Screen
      name="FilterEditor"
      component={FilterEditorScreen}
      options={editorScreenOptions}
    />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
  </>
);

export const planningLinks = { Filters: 'filters', Search: 'search' };
