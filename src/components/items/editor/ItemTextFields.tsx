import { useRef } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useItemField } from '../../../hooks/items/useItemField';
import { fonts, spacing, typography } from '../../../theme';
import type { ItemFormValues } from '../../../utils/items/itemForm';
import { getTitleVariant } from '../../../utils/items/titleVariant';
import { FieldError, TextInput, type TextInputHandle } from '../../ui';

interface ItemTextFieldsProps {
  control: Control<ItemFormValues>;
  autoFocus: boolean;
}

export function ItemTextFields({ control, autoFocus }: ItemTextFieldsProps) {
  const bodyRef = useRef<TextInputHandle>(null);
  const { ref: titleRef, ...title } = useItemField(control, 'title');
  const body = useItemField(control, 'body');

  return (
    <>
      <TextInput
        ref={titleRef}
        multiline
        aria-label="Title"
        placeholder="Title"
        autoFocus={autoFocus}
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={title.value}
        onChangeText={(text) => title.onChange(text.replace(/[\r\n]+/g, ' '))}
        onSubmitEditing={() => bodyRef.current?.focus()}
        style={[styles.title, { fontSize: typography[getTitleVariant(title.value)].fontSize }]}
      />
      <FieldError message={title.error} />
      <TextInput
        ref={bodyRef}
        multiline
        aria-label="Details"
        placeholder="Add details"
        scrollEnabled={false}
        value={body.value}
        onChangeText={body.onChange}
        style={styles.body}
      />
      <FieldError message={body.error} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 44, fontFamily: fonts.bold },
  body: { minHeight: 66, marginTop: spacing.xs, lineHeight: typography.body.lineHeight },
});
