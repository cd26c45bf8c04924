import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Header, RadioRow, RequestError, Screen, TextField } from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useNow } from '../../hooks/dates/useNow';
import { useUpdateProfile } from '../../hooks/settings/useAccountMutations';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import {
  describeTimeZone,
  getDeviceTimeZone,
  searchTimeZones,
} from '../../utils/accounts/timeZones';
import { formatTime } from '../../utils/dates';

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>) {
  const dateContext = useDateContext();
  const nowMs = useNow();
  const update = useUpdateProfile();
  const [query, setQuery] = useState('');
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const selectedTimeZone = update.isPending ? update.variables.timeZone : dateContext.timeZone;

  function renderTimeZone({ item: timeZone }: { item: string }) {
    const { city, region } = describeTimeZone(timeZone);

    return (
      <RadioRow
        label={city}
        subtitle={timeZone === deviceTimeZone ? 'This phone’s time zone' : region}
        checked={timeZone === selectedTimeZone}
        divider
        value={formatTime(nowMs, { ...dateContext, timeZone })}
        onChange={() => update.mutate({ timeZone }, { onSuccess: () => navigation.goBack() })}
      />
    );
  }

  return (
    <Screen insetBottom>
      <Header title="Time zone" />
      <View style={styles.search}>
        <TextField
          label="Search time zones"
          hideLabel
          icon="search-outline"
          placeholder="City or region"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
        <RequestError error={update.error} />
      </View>
      <FlashList
        data={searchTimeZones(query, [
          dateContext.timeZone,
          deviceTimeZone ?? dateContext.timeZone,
        ])}
        keyExtractor={(timeZone) => timeZone}
        renderItem={renderTimeZone}
        ListEmptyComponent={
          <EmptyState
            inline
            drawing="search"
            title="No matching time zone"
            message="Try the nearest large city."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.gutter, gap: spacing.sm } });
