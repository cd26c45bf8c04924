import { IntegrationsScreen } from '../../views/integrations/IntegrationsScreen';
import { IntegrationTargetScreen } from '../../views/integrations/IntegrationTargetScreen';
import { PaywallScreen } from '../../views/subscription/PaywallScreen';
import { Stack } from '../Stack';

export type IntegrationRoutes = {
  Integrations: { projectId: string };
  IntegrationTarget: { projectId: string; integrationId: string };
  Paywall: undefined;
};

export const integrationScreens = (
  <>
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
    <Stack.Screen name="IntegrationTarget" component={IntegrationTargetScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </>
);

export const integrationLinks = {
  Integrations: 'projects/:projectId/integrations',
  Paywall: 'subscription',
};
