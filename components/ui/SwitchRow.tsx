import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={`ml-auto h-[30px] w-[50px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-text-muted/40'}`}
        >
          <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-white'}`} />
        </View>
      }
    />
  );
}
