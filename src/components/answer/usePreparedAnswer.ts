import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useMediaUrl, useMediaUrls } from '@/components/media/mediaUrls';
import type { SideContent } from '@/domain/library/records';
import { holdSound } from './sound';

// As many as the widest panel shows without scrolling.
const PREPARED_THUMBNAILS = 10;

/** Loads an answer's thumbnails and sound, showing and playing nothing. */
export const usePreparedAnswer = (content: SideContent | null): void => {
  const thumbnailUrls = useMediaUrls(
    content?.thumbnailUris.slice(0, PREPARED_THUMBNAILS) ?? [],
  );
  const { url: soundUrl } = useMediaUrl(content?.audioUri ?? null);

  useEffect(() => {
    // An unreadable one says so in its place once the panel is up.
    for (const url of thumbnailUrls) {
      Image.prefetch(url, 'memory').catch(() => undefined);
    }
  }, [thumbnailUrls]);

  useEffect(
    () => (soundUrl ? holdSound(soundUrl).letGo : undefined),
    [soundUrl],
  );
};
