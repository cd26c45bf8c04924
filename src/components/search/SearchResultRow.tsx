import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Item, Project, SearchSection } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { RETURN_IF_OPEN } from '../../navigation/returnIfOpen';
import { coverColors, spacing, type ColorName } from '../../theme';
import { formatSchedule } from '../../utils/dates';
import type { SearchResult } from '../../utils/search/searchResults';
import { ITEM_TYPE_ICONS } from '../items/itemIcons';
import { ColorDot, ListRow, Text, type IconName } from '../ui';
import { HighlightedText } from './HighlightedText';

const SECTION_ICONS: Record<SearchSection, IconName> = {
  projects: 'albums-outline',
  items: 'checkbox-outline',
  comments: 'chatbubble-outline',
  quickNotes: 'reader-outline',
};

interface SearchResultRowProps {
  section: SearchSection;
  result: SearchResult;
  terms: string[];
  /** Named under the result. */
  project: Project | undefined;
}

function getIcon(
  section: SearchSection,
  item: Item | undefined,
): { name: IconName; color: ColorName } {
  if (item?.status === 'completed') return { name: 'checkmark-circle', color: 'success' };
  return item
    ? ITEM_TYPE_ICONS[item.type]
    : { name: SECTION_ICONS[section], color: 'textSecondary' };
}

export function SearchResultRow({ section, result, terms, project }: SearchResultRowProps) {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { id, projectId, itemId, title, excerpt, item } = result;
  const icon = getIcon(section, item);
  const context = [project?.name, item && formatSchedule(item, dateContext)]
    .filter(Boolean)
    .join(' · ');
  // Cutting a title could hide its match. A comment's title is its item's, which is not searched.
  const titleLineCount = section === 'comments' ? 2 : undefined;

  function openResult() {
    if (itemId) navigation.navigate('ItemDetail', { projectId, itemId }, RETURN_IF_OPEN);
    else if (section === 'quickNotes')
      navigation.navigate('QuickNoteEditor', { projectId, noteId: id }, RETURN_IF_OPEN);
    else navigation.navigate('Project', { projectId }, RETURN_IF_OPEN);
  }

  return (
    <ListRow icon={icon.name} iconColor={icon.color} onPress={openResult}>
      <HighlightedText
        text={title || 'Untitled note'}
        terms={terms}
        numberOfLines={titleLineCount}
      />
      {!!excerpt && (
        <HighlightedText
          text={excerpt}
          terms={terms}
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
        />
      )}
      {!!context && (
        <View style={styles.context}>
          {project && <ColorDot color={coverColors[project.cover.color]} />}
          <Text
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            style={styles.contextText}
          >
            {context}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  context: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  contextText: { flexShrink: 1 },
});
