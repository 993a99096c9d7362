import type { FormatId } from './formats';
import type { CountryCode, CurrencyCode } from './primitives';

function indexByCountry(countriesByValue: Record<string, string>): Map<CountryCode, string> {
  return new Map(
    Object.entries(countriesByValue).flatMap(([value, countries]) =>
      countries.split(' ').map((country) => [country, value] as const),
    ),
  );
}

// These currencies' codes do not start with the code of the country that uses them.
const SHARED_CURRENCIES = indexByCountry({
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  USD: 'AS BQ EC FM GU IO MH MP PR PW SV TC TL UM US VG VI',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XPF: 'NC PF WF',
  AUD: 'CC CX KI NF NR TV',
  NZD: 'CK NU PN TK',
  GBP: 'GG IM JE',
  DKK: 'FO GL',
  ANG: 'CW SX',
  CHF: 'CH LI',
  NOK: 'SJ',
  ILS: 'PS',
  MAD: 'EH',
});

const NATIONAL_CURRENCIES = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD
  CAD CDF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD
  MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF
  SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND
  VUV WST YER ZAR ZMW ZWG`.split(/\s+/);

const CURRENCIES = new Map([
  ...NATIONAL_CURRENCIES.map((currency) => [currency.slice(0, 2), currency] as const),
  ...SHARED_CURRENCIES,
]);

const TAX_LABELS = indexByCountry({
  VAT: 'AE GB IE PL',
  GST: 'AU NZ SG',
  'GST/HST': 'CA',
  TVA: 'FR RO',
  IVA: 'AR CO CR ES IT MX PT',
  IGV: 'PE',
  'USt.': 'DE',
  MWST: 'CH',
  BTW: 'NL',
  'Sales tax': 'US',
  消費税: 'JP',
  KDV: 'TR',
  PPN: 'ID',
  營業稅: 'TW',
  增值税: 'CN',
  부가세: 'KR',
  'Thuế GTGT': 'VN',
  ภาษีมูลค่าเพิ่ม: 'TH',
});

// These countries require certified software, e-invoicing or a state-issued document, for all or for business clients.
const STATUTORY_INVOICE_COUNTRIES = 'AR BE BR CL CN CO DE ES FR ID IT KR MX PL PT TH TR TW VN'.split(' ');

export const COUNTRY_CODES: readonly CountryCode[] = [...CURRENCIES.keys()].sort();

/** The currencies that some country uses, without ISO 4217's funds and metals. */
export const CURRENCY_CODES: readonly CurrencyCode[] = [...new Set(CURRENCIES.values())].sort();

interface CountryDefaults {
  currency: CurrencyCode;
  /** Null leaves the tax's name to the document's language. */
  taxLabel: string | null;
  formatId: FormatId;
}

export function getCountryDefaults(country: CountryCode): CountryDefaults {
  return {
    currency: CURRENCIES.get(country) ?? 'USD',
    taxLabel: TAX_LABELS.get(country) ?? null,
    formatId: country === 'JP' ? 'jp_simple' : 'intl_classic',
  };
}

/** True where a PDF may not count as a statutory tax invoice, which the profile screen must say. */
export function needsStatutoryInvoiceNotice(country: CountryCode): boolean {
  return STATUTORY_INVOICE_COUNTRIES.includes(country);
}
