import { LANGUAGES, type Language } from '@/domain/languages';

import type { Catalog } from '../catalog';
import { en } from './en';

export const CATALOGS = Object.fromEntries(LANGUAGES.map((language) => [language, en as Catalog])) as Record<
  Language,
  Catalog
>;
