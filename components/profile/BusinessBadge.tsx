import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';

/** The business's logo, on white as it prints, or else its initials. */
export function BusinessBadge({ name, logoUri }: { name: string; logoUri: string | null }): ReactNode {
  if (!logoUri) return <Avatar name={name} isBusiness />;
  return (
    <View aria-hidden className="h-12 w-12 rounded-field border border-border bg-white p-1">
      <Image source={{ uri: logoUri }} resizeMode="contain" className="flex-1 rounded-lg" />
    </View>
  );
}
