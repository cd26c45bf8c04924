import { CalendarPicker } from '../../components/integrations/CalendarPicker';
import { ChannelPicker } from '../../components/integrations/ChannelPicker';
import { FolderPicker } from '../../components/integrations/FolderPicker';
import { EmptyState, Header, Screen, SkeletonRows } from '../../components/ui';
import { useIntegrations } from '../../hooks/integrations/useIntegrations';
import { useProject } from '../../hooks/projects/useProject';
import type { ScreenProps } from '../../navigation/types';
import { providerDetails } from '../../utils/integrations/providers';

const pickers = { calendar: CalendarPicker, channel: ChannelPicker, folder: FolderPicker };

export function IntegrationTargetScreen({ route, navigation }: ScreenProps<'IntegrationTarget'>) {
  const { projectId, integrationId } = route.params;
  const { project, isLoading: isProjectLoading } = useProject(projectId);
  const { overview, isLoading } = useIntegrations(projectId);
  const integration = overview?.integrations.find(({ id }) => id === integrationId);

  if (!integration || !project) {
    return (
      <Screen>
        <Header title="Integrations" />
        {isLoading || isProjectLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            drawing="locked"
            title="This integration isn’t connected"
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </Screen>
    );
  }

  const { targetKind } = providerDetails[integration.kind];
  const Picker = pickers[targetKind];

  return (
    <Screen>
      <Header title={`Choose a ${targetKind}`} subtitle={integration.accountName} />
      <Picker integration={integration} project={project} />
    </Screen>
  );
}
