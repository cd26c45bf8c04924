import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { SearchSection } from '../../api/schema.gen';
import { SearchResultList } from '../../components/search/SearchResultList';
import { SearchScopeBar } from '../../components/search/SearchScopeBar';
import { Header, IconButton, Screen, TextInput } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/search/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { sizes, typography } from '../../theme';

const MAX_QUERY_LENGTH = 200;
const SEARCH_DELAY_MS = 200;

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const [projectId, setProjectId] = useState(route.params?.projectId);
  const [section, setSection] = useState<SearchSection>();
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const searchEverywhere = useCallback(() => setProjectId(undefined), []);

  function changeText(nextText: string) {
    setText(nextText);
    setSection(undefined);
  }

  function changeScope(nextProjectId: string | undefined) {
    setProjectId(nextProjectId);
    setSection(undefined);
  }

  return (
    <Screen insetBottom>
      <Header
        actions={
          text !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear"
              color="textSecondary"
              size={20}
              onPress={() => changeText('')}
            />
          )
        }
      >
        <TextInput
          role="searchbox"
          aria-label="Search"
          placeholder="Search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
      </Header>
      <SearchScopeBar projectId={projectId} onChange={changeScope} />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResultList
          query={query}
          projectId={projectId}
          section={section}
          onChangeSection={setSection}
          onSearchEverywhere={searchEverywhere}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, fontSize: typography.title.fontSize },
  results: { flex: 1 },
});
