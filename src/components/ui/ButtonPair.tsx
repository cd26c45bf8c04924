import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side. When their labels do not fit, `primary` moves above `secondary`. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...secondary} style={styles.button} />
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
