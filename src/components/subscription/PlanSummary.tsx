import { StyleSheet, View } from 'react-native';

import type { Subscription } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { spacing, type ColorName } from '../../theme';
import { formatDay, getDayKey } from '../../utils/dates';
import { Badge, Logo, Text } from '../ui';

interface PlanDescription {
  badge: string;
  color: ColorName;
  message: string;
}

function describePlan({ entitlement }: Subscription, endDate: string | null): PlanDescription {
  if (entitlement === 'pro') {
    const message = endDate ? `You have Pro until ${endDate}.` : 'You have Pro, with no end date.';
    return { badge: 'Active', color: 'success', message };
  }
  if (endDate) {
    const message = `Your Pro ended on ${endDate}. What you’ve already connected keeps syncing.`;
    return { badge: 'Expired', color: 'warning', message };
  }
  return {
    badge: 'You’re on Free',
    color: 'textSecondary',
    message: 'Connect the tools you already use.',
  };
}

export function PlanSummary({ subscription }: { subscription: Subscription }) {
  const dateContext = useDateContext();
  const { expiresAt } = subscription;
  const endDate =
    expiresAt &&
    formatDay(getDayKey(expiresAt, dateContext.timeZone), dateContext, { month: 'long' });
  const { badge, color, message } = describePlan(subscription, endDate);

  return (
    <View style={styles.summary}>
      <Logo size={44} />
      <Text role="heading" variant="headline" align="center">
        Tercet Pro
      </Text>
      <Badge label={badge} color={color} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
