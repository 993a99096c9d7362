import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

export const SEAL_PREVIEW_SIZE = 96;

/** A white plate for a seal, in both appearances. */
export function SealPaper({ children }: PropsWithChildren): ReactNode {
  return <View className="h-28 w-28 items-center justify-center rounded-field bg-white">{children}</View>;
}
