import { StyleSheet, View } from 'react-native';

import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { saveThemePreference, useThemePreference } from '../../theme/themePreference';
import { Chip, ListRow, Text } from '../ui';

const options = [
  { preference: 'dark', label: 'Dark' },
  { preference: 'light', label: 'Light' },
  { preference: 'system', label: 'System' },
] as const;

export function ThemeRow() {
  const { keyValueStorage } = useServices();
  const currentPreference = useThemePreference((state) => state.preference);

  return (
    <ListRow icon="contrast-outline">
      <View style={styles.content}>
        <Text>Theme</Text>
        <View role="radiogroup" aria-label="Theme" style={styles.options}>
          {options.map(({ preference, label }) => (
            <Chip
              key={preference}
              role="radio"
              label={label}
              selected={preference === currentPreference}
              onPress={() =>
                saveThemePreference(keyValueStorage, preference).catch(showErrorSnackbar)
              }
            />
          ))}
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  options: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
