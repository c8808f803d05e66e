import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { TYPE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';

interface WordsProps extends TextProps {
  kind?: keyof typeof TYPE;
  color?: Tone | 'text' | 'secondary' | 'quiet' | 'onFill';
  centered?: boolean;
}

export function Words({ kind = 'body', color = 'text', centered, style, ...text }: WordsProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...text}
      style={[styles.base, styles[kind], { color: palette[color] }, centered && styles.centered, style]}
    />
  );
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, maxWidth: '100%' },
  figure: { ...TYPE.figure, ...tabular },
  clock: { ...TYPE.clock, ...tabular, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  centered: { textAlign: 'center' },
});
