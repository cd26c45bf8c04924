import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, ListRow, type IconName } from '../ui';

const benefits: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'calendar-outline',
    title: 'Google and Outlook calendars',
    subtitle: 'Events stay in step, both ways.',
  },
  { icon: 'logo-slack', title: 'Slack', subtitle: 'Messages become tasks, events or notes.' },
  { icon: 'logo-dropbox', title: 'Dropbox', subtitle: 'Attachments land in a folder you choose.' },
  {
    icon: 'people-outline',
    title: 'Covers your team',
    subtitle: 'For anyone you allow, in projects you own.',
  },
];

export function ProBenefits() {
  return (
    <Card style={styles.card}>
      {benefits.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} iconColor="accent" divider={false} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: spacing.xs },
});
