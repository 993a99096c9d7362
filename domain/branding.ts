import type { AssetKind } from './assets';
import type { DocumentKind } from './document';
import type { Allowance } from './entitlement';

export interface BrandingToggles {
  signOnEstimate: boolean;
  signOnInvoice: boolean;
  sealOnEstimate: boolean;
  sealOnInvoice: boolean;
}

/** The business's images, as paths relative to the app's document directory, and where they print. */
export interface Branding extends BrandingToggles, Record<`${AssetKind}Path`, string | null> {}

export type ImagePaths = Partial<Record<AssetKind, string>>;

export const DEFAULT_BRANDING: Branding = {
  logoPath: null,
  signaturePath: null,
  sealPath: null,
  signOnEstimate: false,
  signOnInvoice: true,
  sealOnEstimate: true,
  sealOnInvoice: true,
};

export function selectImagePaths(branding: Branding, kind: DocumentKind, allowance: Allowance): ImagePaths {
  const { logoPath, signaturePath, sealPath } = branding;
  const hasSignature = kind === 'estimate' ? branding.signOnEstimate : branding.signOnInvoice;
  const hasSeal = kind === 'estimate' ? branding.sealOnEstimate : branding.sealOnInvoice;
  const paths: ImagePaths = {};
  if (logoPath) paths.logo = logoPath;
  if (signaturePath && hasSignature && allowance.canUseSignatureAndSeal) paths.signature = signaturePath;
  if (sealPath && hasSeal && allowance.canUseSignatureAndSeal) paths.seal = sealPath;
  return paths;
}

/** Whether a signature or a seal prints on estimates, on invoices or on both. */
export function isSignatureOrSealPrinted(branding: Branding, allowance: Allowance): boolean {
  return (['estimate', 'invoice'] as const).some((kind) => {
    const { signature, seal } = selectImagePaths(branding, kind, allowance);
    return Boolean(signature ?? seal);
  });
}
