import type { DocumentLine } from '@/domain/document';

import { buildLine, type DocumentOverrides } from './printableDocuments';

function encodeSvg(width: number, height: number, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export const SAMPLE_IMAGES = {
  logo: encodeSvg(
    300,
    300,
    '<rect width="300" height="300" rx="64" fill="#ebc15e"/><path d="M170 45 80 170h60l-12 85 92-125h-62z" fill="#33241a"/>',
  ),
  signature: encodeSvg(
    600,
    200,
    '<path d="M30 160C80 20 150 10 110 110S40 200 150 100s20 70 80 20 20 50 70 10 10-90 40-30 60 20 230 0" fill="none" stroke="#103a63" stroke-width="7" stroke-linecap="round"/>',
  ),
  seal: encodeSvg(
    300,
    300,
    `<rect x="8" y="8" width="284" height="284" rx="24" fill="none" stroke="#d2281e" stroke-width="12"/>
    <g font-family="Noto Serif CJK JP, serif" font-weight="bold" font-size="84" fill="#d2281e">
    <text x="24" y="98">工社株</text><text x="24" y="182">務青式</text><text x="24" y="266">店葉会</text></g>`,
  ),
};

function buildSampleLine(
  description: string,
  quantity: string,
  unit: string,
  unitPrice: string,
  taxRate: string,
  discountPercent = '0',
): DocumentLine {
  return buildLine({
    description,
    quantity,
    unit,
    unitPrice,
    taxRate,
    discountType: 'percent',
    discountValue: discountPercent,
  });
}

/** A plausible job in each of four scripts and conventions. */
export const SAMPLE_JOBS = {
  en: {
    language: 'en',
    notes: 'Power is off for about 3 hours.',
    issuer: { taxLabel: 'Sales tax', legalFooter: 'License EL-00000' },
  },
  ja: {
    language: 'ja',
    currency: 'JPY',
    title: '店舗床改修工事',
    siteAddress: '大阪市中央区北浜0-0',
    notes: '工期は2日間を予定しております。',
    issuer: {
      name: '株式会社青葉工務店',
      country: 'JP',
      addressLines: ['〒530-0001', '大阪府大阪市北区梅田0-0-0'],
      phone: '06-0000-0000',
      email: null,
      taxNumber: 'T1234567890123',
      paymentInstructions: '見本銀行 梅田支店 普通 0000000　カ）アオバコウムテン',
    },
    client: { name: '', company: '北浜商店株式会社', address: '〒541-0041 大阪市中央区北浜0-0' },
    lineItems: [
      buildSampleLine('床板張替え', '18.5', '㎡', '8400', '10'),
      buildSampleLine('既存床撤去・処分', '1', '式', '32000', '10'),
      buildSampleLine('大工工事', '2', '人工', '25000', '10', '10'),
      buildSampleLine('飲料', '20', '本', '150', '8'),
    ],
  },
  de: {
    language: 'de',
    currency: 'EUR',
    title: 'Badsanierung im Erdgeschoss',
    siteAddress: 'Musterweg 4, 50667 Köln',
    notes: 'Im Gesamtbetrag sind Arbeitskosten von 1.027,57 € enthalten.',
    issuer: {
      name: 'Muster Sanitär- und Heizungstechnik GmbH',
      country: 'DE',
      addressLines: ['Beispielstraße 12', '50667 Köln'],
      phone: '0221 000000',
      email: 'buero@muster.example',
      taxNumber: 'DE000000000',
      paymentInstructions: 'Beispielbank Köln\nIBAN DE00 0000 0000 0000 0000 00',
      legalFooter: 'Amtsgericht Köln HRB 00000 · Mitglied der Handwerkskammer zu Köln',
    },
    client: {
      name: 'Hausverwaltung',
      company: 'Bäckerei Beispiel KG',
      address: 'Musterweg 4\n50667 Köln',
      taxNumber: 'DE111111111',
    },
    lineItems: [
      buildSampleLine('Waschtisch mit Einhebelmischer liefern und montieren', '1', 'Stk.', '489', '19', '5'),
      buildSampleLine('Mehrschichtverbundrohr 16 mm', '24.5', 'm', '4.375', '19'),
      buildSampleLine('Monteurstunden', '11', 'Std.', '78.5', '19'),
      buildSampleLine('Wartungshandbuch', '1', 'Stk.', '24.9', '7'),
    ],
  },
  th: {
    language: 'th',
    currency: 'THB',
    title: 'ติดตั้งเครื่องปรับอากาศ',
    siteAddress: '99 ถนนตัวอย่าง กรุงเทพฯ',
    notes: 'รับประกันงานติดตั้ง 1 ปี นับจากวันที่ส่งมอบงาน',
    issuer: {
      name: 'บริษัท ตัวอย่างการช่าง จำกัด',
      country: 'TH',
      addressLines: ['12 ถนนสุขุมวิท เขตวัฒนา', 'กรุงเทพฯ 10110'],
      phone: '02-000-0000',
      email: 'office@chang.example',
      taxNumber: '0000000000000',
      paymentInstructions: 'ธนาคารตัวอย่าง บัญชีออมทรัพย์ 000-0-00000-0',
    },
    client: { name: 'ร้านกาแฟริมน้ำ', address: '99 ถนนตัวอย่าง\nกรุงเทพฯ 10200' },
    lineItems: [
      buildSampleLine('เครื่องปรับอากาศติดผนัง 18,000 บีทียู พร้อมขาแขวน', '2', 'เครื่อง', '21900', '7', '5'),
      buildSampleLine('ท่อน้ำยาทองแดง', '12', 'เมตร', '450', '7'),
      buildSampleLine('ค่าแรงติดตั้ง', '1', 'งาน', '3500', '7'),
    ],
  },
} satisfies Record<string, DocumentOverrides>;
