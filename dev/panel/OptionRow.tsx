import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import palette from '@/components/ui/palette.json';

interface OptionRowProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect(option: Option): void;
}

export function OptionRow<Option extends string>(props: OptionRowProps<Option>): ReactNode {
  return (
    <View role="group" aria-label={props.label} style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      {props.options.map((option) => {
        const isSelected = option === props.selectedOption;
        return (
          <Pressable
            key={option}
            role="button"
            onPress={() => props.onSelect(option)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text style={{ color: isSelected ? palette.light.onPrimary : palette.light.text }}>{option}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { width: '100%', fontWeight: '600', color: palette.light.textMuted },
  option: { paddingVertical: 10, paddingHorizontal: 12, borderRadius: 10, backgroundColor: palette.light.surfaceMuted },
  selectedOption: { backgroundColor: palette.light.primary },
});
