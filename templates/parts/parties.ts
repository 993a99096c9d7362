import { getTaxNumberLabel } from '@/domain/taxNumber';
import { fillPlaceholders } from '@/locales/placeholders';

import type { Layout } from '../layout/block';
import { createStack } from '../layout/boxes';
import { createText, joinText, splitLines, type TextStyle } from '../layout/text';
import type { RenderContext } from '../theme';
import { createCaption, createCaptionedBlock } from './fields';

/** Further lines of an address run on, so that no address outgrows the page. */
const MAX_ADDRESS_LINES = 6;
const JAPANESE_COMPANY_FORM = /会社|法人|組合|[(（][株有同][)）]|[㈱㈲]/;
const TYPED_HONORIFIC = /(御中|様|殿|さま|귀하|귀중|님)$/;

export function formatAddress(address: string | null): string {
  const lines = splitLines(address).filter(Boolean);
  const lastLine = lines.slice(MAX_ADDRESS_LINES - 1).join(', ');
  return joinText([...lines.slice(0, MAX_ADDRESS_LINES - 1), lastLine], '\n');
}

export function formatIssuerAddress({ snapshot }: RenderContext): string {
  return formatAddress(snapshot.issuer.addressLines.join('\n'));
}

export function formatTaxNumber({ snapshot, labels }: RenderContext, taxNumber: string | null): string | null {
  return (
    taxNumber && joinText([getTaxNumberLabel(taxNumber, snapshot.issuer.country, labels.taxNumber), taxNumber], ' ')
  );
}

/** Returns the client's company and name, one a line. Only the last carries an honorific, in languages that use one. */
export function formatAddressee({ snapshot, labels }: RenderContext): string {
  const { name, company } = snapshot.client;
  const personName = name === company ? '' : name;
  const finalName = personName || company;
  if (!finalName) return '';
  const isCompany = !personName || JAPANESE_COMPANY_FORM.test(personName);
  const pattern = isCompany ? labels.companyAddressee : labels.personAddressee;
  const finalLine = TYPED_HONORIFIC.test(finalName) ? finalName : fillPlaceholders(pattern, { name: finalName });
  return joinText([personName && company, finalLine], '\n');
}

export function formatClientDetails(context: RenderContext): string {
  const { address, phone, email, taxNumber } = context.snapshot.client;
  return joinText([formatAddress(address), phone, email, formatTaxNumber(context, taxNumber)], '\n');
}

function createNamedBlock({ theme }: RenderContext, name: string, details: string): Layout {
  return createStack([createText(name, { ...theme.body, isBold: true }), createText(details, theme.body)]);
}

export function createClientBlock(context: RenderContext): Layout {
  const { snapshot, labels } = context;
  return createCaptionedBlock(
    createCaption(context, snapshot.kind === 'estimate' ? labels.preparedFor : labels.billTo),
    createNamedBlock(context, formatAddressee(context), formatClientDetails(context)),
  );
}

export function createJobBlock(context: RenderContext): Layout {
  const { snapshot, labels } = context;
  return createCaptionedBlock(
    createCaption(context, labels.job),
    createNamedBlock(context, snapshot.title, formatAddress(snapshot.siteAddress)),
  );
}

/** The issuer's name above its address and contact details. */
export function createIssuerBlock(context: RenderContext, nameStyle: TextStyle, detailStyle: TextStyle): Layout {
  const { name, phone, email } = context.snapshot.issuer;
  const details = joinText([formatIssuerAddress(context), joinText([phone, email], ' · ')], '\n');
  return createStack([createText(name, nameStyle), createText(details, detailStyle)], { gap: 2 });
}
