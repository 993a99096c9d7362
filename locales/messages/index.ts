import type { Language } from '@/domain/languages';

import type { Catalog } from '../catalog';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pl } from './pl';
import { ptBR } from './pt-BR';
import { th } from './th';
import { tr } from './tr';
import { vi } from './vi';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

export const CATALOGS: Record<Language, Catalog> = {
  en,
  ja,
  fr,
  es,
  de,
  it,
  'pt-BR': ptBR,
  nl,
  pl,
  tr,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  id,
  vi,
  th,
};
