import { useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useMediaUrl } from '@/components/media/mediaUrls';
import { AT_START, holdSound, type Playback, type Sound } from './sound';

const NOT_LOADED = createStore<Playback>(() => AT_START);

interface LoadedSound extends Playback {
  /** Null until the file has been found. */
  sound: Sound | null;
  isMissing: boolean;
}

/** It stops and rewinds on unmount, even if something else still holds it. */
export const useSound = (path: string): LoadedSound => {
  const { url, isMissing } = useMediaUrl(path);
  const [sound, setSound] = useState<Sound | null>(null);
  useLayoutEffect(() => {
    if (!url) return;
    const { sound, letGo } = holdSound(url);
    setSound(sound);
    return () => {
      setSound(null);
      sound.pause();
      sound.seek(0);
      letGo();
    };
  }, [url]);
  return { sound, isMissing, ...useStore(sound?.playback ?? NOT_LOADED) };
};
