import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { findDocumentPreview, type DocumentPreview, type DocumentTarget } from '@/db/preview';
import type { ImagePaths } from '@/domain/branding';
import { loadDocumentImages, type DocumentImages } from '@/services/documentImages';

import { useDatabaseQuery } from './useDatabaseQuery';

const NO_IMAGES: DocumentImages = { images: {}, unreadableKinds: [] };

/** Null when `target` names nothing. */
export function useDocumentPreview(target: DocumentTarget): DocumentPreview | null {
  const { language } = useLocalization();
  return useDatabaseQuery(['documentPreview', target, language], (database, now) =>
    findDocumentPreview(database, target, language, now),
  );
}

/** Null while the files are being read. */
export function useDocumentImages(paths: ImagePaths): DocumentImages | null {
  const { files } = useAdapters();
  const { data } = useQuery({
    queryKey: ['documentImages', paths],
    queryFn: () => loadDocumentImages(files, paths),
    initialData: Object.keys(paths).length === 0 ? NO_IMAGES : undefined,
  });
  return data ?? null;
}
