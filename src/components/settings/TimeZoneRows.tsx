import { useNavigation } from '@react-navigation/native';
import { useCalendars } from 'expo-localization';

import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useUpdateProfile } from '../../hooks/settings/useAccountMutations';
import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { describeTimeZone, isKnownTimeZone } from '../../utils/accounts/timeZones';
import { Banner, ListRow } from '../ui';

/** The saved time zone, and an offer to follow the phone's when the two differ. */
export function TimeZoneRows() {
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const update = useUpdateProfile();

  return (
    <>
      <ListRow
        icon="globe-outline"
        title="Time zone"
        value={describeTimeZone(timeZone).city}
        onPress={() => navigation.navigate('TimeZone')}
      />
      {deviceTimeZone !== timeZone && isKnownTimeZone(deviceTimeZone) && (
        <Banner
          icon="airplane-outline"
          message={`This phone is on ${describeTimeZone(deviceTimeZone).city} time.`}
          action={{
            label: 'Switch to it',
            onPress: () =>
              update.mutate({ timeZone: deviceTimeZone }, { onError: showErrorSnackbar }),
          }}
        />
      )}
    </>
  );
}
