import { useState } from 'react';
import { FlatList } from 'react-native';

import type { IntegrationTarget } from '../../api/schema.gen';
import { useChooseTarget, useTargets } from '../../hooks/integrations/useTargets';
import { describeAudience, getFolderName } from '../../utils/integrations/targets';
import { ListRow, SectionHeader } from '../ui';
import { NewFolderSheet } from './NewFolderSheet';
import { TargetNotice, TargetPickerLayout, type TargetPickerProps } from './TargetPickerLayout';

export function FolderPicker({ integration, project }: TargetPickerProps) {
  const [openFolders, setOpenFolders] = useState<IntegrationTarget[]>([]);
  const [isCreating, setIsCreating] = useState(false);
  const folder = openFolders.at(-1);
  const parent = openFolders.at(-2);
  const { targets, creation, ...query } = useTargets(integration, folder?.id);
  const { chooseTarget, isChoosing } = useChooseTarget(integration);
  const openFolder = (child: IntegrationTarget) => setOpenFolders([...openFolders, child]);

  return (
    <>
      <SectionHeader
        title={folder?.name ?? 'Dropbox'}
        action={{ label: 'New folder', onPress: () => setIsCreating(true) }}
      />
      {folder && (
        <ListRow
          icon="arrow-up"
          title={`Up to ${parent ? getFolderName(parent) : 'Dropbox'}`}
          trailing={null}
          onPress={() => setOpenFolders(openFolders.slice(0, -1))}
        />
      )}
      <TargetPickerLayout
        query={query}
        actionLabel={folder ? 'Use this folder' : 'Open or create a folder'}
        isSaving={isChoosing}
        onSave={folder && (() => chooseTarget({ targetId: folder.id }))}
      >
        <FlatList
          data={targets}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={<ListRow title="No folders in here" color="textSecondary" />}
          ListHeaderComponent={
            <TargetNotice>
              New attachments that you can see are copied to the folder. Its files are attached to a
              “Dropbox inbox” note that is visible to {describeAudience(project)}.
            </TargetNotice>
          }
          renderItem={({ item }) => (
            <ListRow
              icon="folder-outline"
              iconColor="accent"
              title={getFolderName(item)}
              onPress={() => openFolder(item)}
            />
          )}
        />
      </TargetPickerLayout>
      {isCreating && (
        <NewFolderSheet
          defaultName={project.name}
          onCreate={async (name) => openFolder(await creation.mutateAsync(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
