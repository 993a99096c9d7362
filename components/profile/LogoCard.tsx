import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/context/LocalizationContext';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useAssetUri } from '@/hooks/useAssetUri';

/** A change of logo is stored at once, apart from the form's Save. */
export function LogoCard(): ReactNode {
  const { t } = useLocalization();
  const logoUri = useAssetUri('logo');
  const { savePickedImage, removeImage } = useAssetActions('logo');
  const [openSheet, setOpenSheet] = useState<'actions' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card>
      {logoUri && (
        <View className="h-28 border-b border-border bg-white p-4">
          <Image
            accessible
            aria-label={t('profile.logo.title')}
            source={{ uri: logoUri }}
            resizeMode="contain"
            className="flex-1"
          />
        </View>
      )}
      <Row
        leading={<Tile icon="image-outline" />}
        title={t(logoUri ? 'profile.logo.change' : 'profile.logo.add')}
        subtitle={t('profile.logo.hint')}
        isEmphasized
        hasChevron
        onPress={logoUri ? () => setOpenSheet('actions') : savePickedImage}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={t('profile.logo.title')}
          onClose={closeSheet}
          actions={[
            { title: t('profile.logo.choose'), icon: 'image-outline', onPress: savePickedImage },
            {
              title: t('profile.logo.remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('remove'),
            },
          ]}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={t('profile.logo.removeTitle')}
          body={t('signature.remove.body')}
          confirmLabel={t('profile.logo.remove')}
          isDestructive
          onConfirm={() => {
            closeSheet();
            void removeImage();
          }}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
}
