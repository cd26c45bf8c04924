import { StyleSheet, View } from 'react-native';

import type { IntegrationProvider, Member, UpdateMemberRequest } from '../../api/schema.gen';
import { useUpdatePermissions } from '../../hooks/members/useMemberMutations';
import { spacing } from '../../theme';
import { providerDetails } from '../../utils/integrations/providers';
import { CheckboxRow, confirmAction, SwitchRow } from '../ui';

const providers = Object.keys(providerDetails) as IntegrationProvider[];

export function PermissionRows({ projectId, member }: { projectId: string; member: Member }) {
  const {
    mutate: savePermissions,
    isPending,
    variables,
  } = useUpdatePermissions(projectId, member.userId);
  const permissions = { ...member, ...(isPending && variables) };

  // Revoking cannot be undone by granting again: the member has to reconnect.
  async function confirmRevocation(patch: UpdateMemberRequest, subject: string) {
    const isConfirmed = await confirmAction({
      title: `Turn off ${subject}?`,
      message: `If ${member.displayName} has connected ${subject} to this project, that connection ends. Nothing is deleted.`,
      confirmLabel: 'Turn off',
      destructive: true,
    });
    if (isConfirmed) savePermissions(patch);
  }

  function setCanInstall(canInstallIntegrations: boolean) {
    if (canInstallIntegrations) savePermissions({ canInstallIntegrations });
    else void confirmRevocation({ canInstallIntegrations }, 'integrations');
  }

  function setProviderAllowed(provider: IntegrationProvider, isAllowed: boolean) {
    const otherProviders = permissions.allowedProviders.filter((other) => other !== provider);
    if (isAllowed) savePermissions({ allowedProviders: [...otherProviders, provider] });
    else
      void confirmRevocation({ allowedProviders: otherProviders }, providerDetails[provider].name);
  }

  return (
    <>
      <SwitchRow
        icon="options-outline"
        label="Manage project filters"
        subtitle="Save filters that everyone here sees."
        checked={permissions.canManageProjectFilters}
        disabled={isPending}
        onChange={(canManageProjectFilters) => savePermissions({ canManageProjectFilters })}
      />
      <SwitchRow
        icon="extension-puzzle-outline"
        label="Install integrations"
        subtitle="Connect their own accounts to this project."
        checked={permissions.canInstallIntegrations}
        disabled={isPending}
        onChange={setCanInstall}
      />
      {permissions.canInstallIntegrations && (
        <View style={styles.providers}>
          {providers.map((provider) => (
            <CheckboxRow
              key={provider}
              label={providerDetails[provider].name}
              checked={permissions.allowedProviders.includes(provider)}
              disabled={isPending}
              divider
              onChange={(isAllowed) => setProviderAllowed(provider, isAllowed)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ providers: { paddingLeft: spacing.xxl } });
