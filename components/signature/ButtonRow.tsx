import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The `className` of a button in a `ButtonRow`. */
export const ROW_BUTTON_CLASS = 'min-w-[47%] max-w-full grow';

/** Buttons that share a row, or take a row each when a label needs the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-2">{children}</View>;
}
