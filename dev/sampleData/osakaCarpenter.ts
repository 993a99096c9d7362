import type { ClientInput } from '@/domain/forms/client';
import { createDefaultProfile } from '@/domain/forms/profile';

import { createClient, createLine, type SampleBusiness } from './sampleBusiness';

function createCompany(...details: Parameters<typeof createClient>): ClientInput {
  const client = createClient(...details);
  return { ...client, company: client.name };
}

export const OSAKA_CARPENTER: SampleBusiness = {
  language: 'ja',
  profile: {
    ...createDefaultProfile({ country: 'JP', currency: 'JPY' }),
    name: '株式会社青葉工務店',
    addressLines: ['〒530-0000', '大阪府大阪市北区見本町1-2-3'],
    phone: '06-0000-0100',
    email: 'info@aoba.example',
    taxNumber: 'T0000000000000',
    defaultTaxRate: '10',
    paymentInstructions: '見本銀行 梅田支店\n普通 0000000 カ）アオバコウムテン',
  },
  clients: [
    createCompany('有限会社こむぎ製パン', '大阪市中央区見本町4-5', 'order@komugi.example', '06-0000-0142'),
    createCompany('かえで歯科医院', '大阪市西区見本通2-8', 'uketsuke@kaede.example', '06-0000-0117'),
    createCompany('さくら台管理組合', '吹田市見本台3-1', 'kanri@sakuradai.example', '06-0000-0163'),
    createCompany('かどや書店', '大阪市北区見本橋6-2', 'info@kadoya.example', '06-0000-0128'),
    createCompany('喫茶かわべ', '大阪市福島区見本川1-9', 'mail@kawabe.example', '06-0000-0185'),
    createCompany('株式会社北門商事', '豊中市見本丘7-4', 'somu@kitamon.example', '06-0000-0171'),
  ],
  jobs: [
    {
      title: '店舗カウンター改修工事',
      notes: '作業中は約3時間、音が出ます。',
      lineItems: [
        createLine('カウンター天板（タモ集成材）', '1', '枚', '68000', '10'),
        createLine('下地材', '12.5', 'm', '640', '10'),
        createLine('大工手間', '2', '人工', '26000', '10', '10'),
      ],
    },
    {
      title: '待合室の床張り替え',
      lineItems: [
        createLine('フローリング材', '18', '㎡', '6800', '10'),
        createLine('大工手間', '3', '人工', '26000', '10'),
      ],
    },
    {
      title: 'ウッドデッキ補修',
      lineItems: [createLine('デッキ材', '8', '本', '4200', '10'), createLine('大工手間', '1', '人工', '26000', '10')],
    },
    { title: '階段手すり取付', lineItems: [createLine('手すり取付', '6', 'm', '7500', '10')] },
    {
      title: '引き戸の調整',
      lineItems: [createLine('戸車', '4', '個', '1800', '10'), createLine('建具調整', '1', '式', '15000', '10')],
    },
    {
      title: '造作棚の製作',
      lineItems: [createLine('棚板', '6', '枚', '5400', '10'), createLine('大工手間', '1.5', '人工', '26000', '10')],
    },
    {
      title: '間仕切り壁の新設',
      lineItems: [
        createLine('壁下地・ボード張り', '14', '㎡', '8200', '10'),
        createLine('大工手間', '4', '人工', '26000', '10'),
      ],
    },
    {
      title: '網戸の張り替え',
      lineItems: [createLine('網戸張り替え', '8', '枚', '3500', '10'), createLine('諸経費', '1', '式', '5000', '10')],
    },
  ],
};
