import { useRef, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { Item } from '../../api/schema.gen';
import { ItemAttachments } from '../../components/attachments/ItemAttachments';
import { CommentComposer } from '../../components/comments/CommentComposer';
import { CommentThread } from '../../components/comments/CommentThread';
import { ItemAudience } from '../../components/items/detail/ItemAudience';
import { ItemChecklist } from '../../components/items/detail/ItemChecklist';
import { ItemHeaderActions } from '../../components/items/detail/ItemHeaderActions';
import { ItemHeading } from '../../components/items/detail/ItemHeading';
import { ItemProperties } from '../../components/items/detail/ItemProperties';
import { StatusBanner } from '../../components/items/detail/StatusBanner';
import { MissingItemState } from '../../components/items/MissingItemState';
import { ItemReminders } from '../../components/reminders/ItemReminders';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Header, PullToRefresh, Screen } from '../../components/ui';
import { useDraftGuard } from '../../hooks/drafts/useDraftGuard';
import { getNewCommentDraftOptions, getNewStepDraftOptions } from '../../hooks/items/draftOptions';
import { useItem } from '../../hooks/items/useItem';
import { useItemActions } from '../../hooks/items/useItemActions';
import { useAccount } from '../../hooks/useAccount';
import { RETURN_IF_OPEN } from '../../navigation/returnIfOpen';
import type { ScreenProps } from '../../navigation/types';
import { queryKeys } from '../../offline/queryKeys';

/** Keeps a focused checklist field above the composer, which rides on the keyboard. */
const COMPOSER_CLEARANCE = 112;

/** Past this offset the title has scrolled away, and the header shows it instead. */
const TITLE_SCROLL_OFFSET = 80;

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>) {
  const { projectId, itemId } = route.params;
  const { item, ...itemState } = useItem(itemId);
  const { confirmDelete } = useItemActions();
  const { syncProject, queryClient } = useAccount();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const shouldScrollToEnd = useRef(false);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  // The drafts of an item that is gone are not discarded, but offered in Pending changes.
  const draftOptions = [
    getNewCommentDraftOptions(projectId, itemId),
    getNewStepDraftOptions(projectId, itemId),
  ];
  useDraftGuard(item ? draftOptions.map(({ key }) => key) : []);

  const openEditor = () => navigation.navigate('ItemEditor', { projectId, itemId }, RETURN_IF_OPEN);

  async function deleteAndLeave(itemToDelete: Item) {
    if (await confirmDelete(itemToDelete)) navigation.goBack();
  }

  function refreshDetails() {
    const queryKey = queryKeys.itemResource(projectId, itemId);
    return Promise.all([syncProject(projectId), queryClient.invalidateQueries({ queryKey })]);
  }

  function revealSentComment() {
    if (shouldScrollToEnd.current) scrollRef.current?.scrollToEnd();
    shouldScrollToEnd.current = false;
  }

  return (
    <Screen>
      <Header
        title={isTitleHidden ? item?.title : undefined}
        actions={
          item && (
            <ItemHeaderActions
              item={item}
              onEdit={openEditor}
              onDelete={() => deleteAndLeave(item)}
            />
          )
        }
      />
      <SyncBanner />
      {item ? (
        <>
          <StatusBanner item={item} />
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={COMPOSER_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={<PullToRefresh onRefresh={refreshDetails} />}
            onContentSizeChange={revealSentComment}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) =>
              setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
            }
          >
            <ItemHeading item={item} onEdit={openEditor} />
            <ItemProperties item={item} />
            <ItemReminders item={item} />
            <ItemAttachments item={item} />
            <ItemChecklist item={item} />
            <ItemAudience item={item} />
            <CommentThread item={item} />
          </KeyboardAwareScrollView>
        </>
      ) : (
        <MissingItemState {...itemState} />
      )}
      <CommentComposer
        projectId={projectId}
        itemId={itemId}
        item={item}
        onSend={() => {
          shouldScrollToEnd.current = true;
        }}
      />
    </Screen>
  );
}
