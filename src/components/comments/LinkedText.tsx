import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Mention } from '../../api/schema.gen';
import { splitText } from '../../utils/comments/textSegments';
import { openLink } from '../../utils/openLink';
import { Text, type TextProps } from '../ui';

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  mentions?: Mention[];
}

/** Selectable user text with tappable links and highlighted mentions. */
export function LinkedText({ text, mentions, ...textProps }: LinkedTextProps) {
  const segments = useMemo(() => splitText(text, mentions), [text, mentions]);

  return (
    <Text selectable {...textProps}>
      {segments.map((segment, index) => {
        switch (segment.kind) {
          case 'text':
            return segment.text;
          case 'mention':
            return (
              <Text key={index} color="accent" weight="semiBold">
                {segment.text}
              </Text>
            );
          case 'link':
            return (
              <Text
                key={index}
                role="link"
                color="accent"
                onPress={() => openLink(segment.url)}
                style={styles.link}
              >
                {segment.text}
              </Text>
            );
        }
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
