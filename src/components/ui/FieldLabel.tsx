import { Text, type TextProps } from './Text';

/** The caption above a field or a group of options. */
export function FieldLabel(props: TextProps) {
  return <Text variant="metadata" weight="semiBold" color="textSecondary" {...props} />;
}
