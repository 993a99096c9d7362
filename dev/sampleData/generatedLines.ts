import type { LineItemInput } from '@/domain/forms/lineItem';

import type { PickItem } from './picker';

interface Vocabulary {
  rooms: string;
  parts: string;
  tasks: string;
  units: string;
  taxRates: string[];
  /** Converts one of `PRICE_STEPS` to a plausible price in the region's currency. */
  formatPrice(step: number): string;
}

function formatCents(step: number): string {
  return ((step * 35) / 100).toFixed(2);
}

/** The terms of a renovation, separated by commas. Model-written. */
const VOCABULARIES = {
  en: {
    rooms: 'Kitchen,Bath,Garage,Attic,Basement,Porch,Hall,Laundry,Office,Bedroom,Pantry,Deck',
    parts:
      'faucet,drain trap,GFCI outlet,ceiling fan,drywall,subfloor,baseboard,water heater,shutoff valve,vent duct,' +
      'dimmer,downlight,door jamb,window sash,handrail,gutter,insulation,tile,cabinet,smoke alarm,conduit,sump pump',
    tasks: 'install,replace,repair,remove,inspect,seal,paint,relocate,adjust,supply',
    units: 'ea,h,ft,sq ft,day,lot',
    taxRates: ['7.25', '7.25', '0'],
    formatPrice: formatCents,
  },
  de: {
    rooms: 'Küche,Bad,Garage,Dach,Keller,Balkon,Flur,Gäste-WC,Büro,Diele',
    parts:
      'Armatur,Siphon,Steckdose,Lüfter,Gipskarton,Estrich,Sockelleiste,Boiler,Eckventil,Abluftrohr,Dimmer,Leuchte,' +
      'Türzarge,Fenster,Handlauf,Dachrinne,Dämmung,Fliesen,Heizkörper,Rauchmelder,Leerrohr,Pumpe',
    tasks: 'montieren,tauschen,reparieren,ausbauen,prüfen,abdichten,streichen,versetzen,liefern',
    units: 'Stk.,Std.,m,m²,Tag,psch.',
    taxRates: ['19'],
    formatPrice: formatCents,
  },
  ja: {
    rooms: '台所,浴室,玄関,廊下,和室,洋室,屋根,外壁,階段,洗面所,車庫,寝室',
    parts:
      '水栓,排水管,コンセント,換気扇,石膏ボード,床下地,巾木,給湯器,止水栓,雨樋,照明器具,建具,障子,網戸,手摺,断熱材,' +
      'タイル,収納棚,火災報知器,配線,クロス,畳',
    tasks: '取付,交換,補修,撤去,点検,防水,塗装,移設,調整,搬入',
    units: '個,式,㎡,m,人工,枚',
    taxRates: ['10'],
    formatPrice: (step) => String(step * 50),
  },
  th: {
    rooms: 'ห้องครัว,ห้องน้ำ,โรงรถ,หลังคา,ระเบียง,ทางเดิน,ห้องนอน,บันได',
    parts: 'ก๊อกน้ำ,ท่อน้ำทิ้ง,เต้ารับ,พัดลม,ฝ้าเพดาน,พื้น,บัว,ปั๊มน้ำ,วาล์ว,โคมไฟ,ประตู,หน้าต่าง,ราวจับ,รางน้ำ,ฉนวน,กระเบื้อง',
    tasks: 'ติดตั้ง,เปลี่ยน,ซ่อม,รื้อถอน,ตรวจสอบ,กันซึม,ทาสี,ย้าย',
    units: 'ชิ้น,ชม.,เมตร,ตร.ม.,วัน,งาน',
    taxRates: ['7'],
    formatPrice: (step) => String(step * 10),
  },
} satisfies Record<string, Vocabulary>;

const QUANTITIES = ['1', '1', '1', '2', '3', '4', '6', '12', '2.5', '18.75'];
const DISCOUNT_PERCENTS = ['0', '0', '0', '0', '0', '0', '5', '10'];
const PRICE_STEPS = Array.from({ length: 997 }, (_, index) => index + 3);

/** Generates `count` line items that rarely repeat, each naming a room, a part and a task. */
export function generateLines(language: keyof typeof VOCABULARIES, count: number, pickItem: PickItem): LineItemInput[] {
  const { rooms, parts, tasks, units, taxRates, formatPrice } = VOCABULARIES[language];
  const pickTerm = (terms: string): string => pickItem(terms.split(','));
  return Array.from({ length: count }, () => {
    const discountValue = pickItem(DISCOUNT_PERCENTS);
    return {
      description: [rooms, parts, tasks].map(pickTerm).join(' '),
      quantity: pickItem(QUANTITIES),
      unit: pickTerm(units),
      unitPrice: formatPrice(pickItem(PRICE_STEPS)),
      discountType: discountValue === '0' ? 'none' : 'percent',
      discountValue,
      taxRate: pickItem(taxRates),
    };
  });
}
