import type { SideContent } from '@/domain/library/records';

export const sideSounds = (side: SideContent): string[] => [
  ...(side.audioUri ? [side.audioUri] : []),
  ...side.moreAudioUris,
];
