import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import type { Client } from '@/db/clients';

export function SavedClientRow({ client, onPress }: { client: Client; onPress(): void }): ReactNode {
  return (
    <Row
      title={client.name}
      subtitle={client.company ?? client.email ?? client.phone ?? client.address}
      maxSubtitleLineCount={1}
      leading={<Avatar name={client.name} />}
      isEmphasized
      onPress={onPress}
    />
  );
}
