import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** A screen's primary action, with an optional second one before it. They stack when their labels do not fit in a row. */
export function ButtonPair({
  primary,
  secondary,
}: {
  primary: ButtonProps;
  secondary?: ButtonProps | null;
}): ReactNode {
  // Without the icon, the labels fit in one row more often.
  const icon = useIsNarrowScreen() && secondary ? undefined : primary.icon;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {secondary && <Button variant="secondary" isCompact className="max-w-full grow" {...secondary} />}
      <Button isCompact className="max-w-full grow-[3]" {...primary} icon={icon} />
    </View>
  );
}
