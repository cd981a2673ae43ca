import type { AudioRecorder } from 'expo-audio';

/** Mono speech at this rate takes 2.4 MB for five minutes. */
export const SPEECH = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** `refused` can be asked for again; `blocked` only changes in settings. */
export type MicrophoneAccess = 'open' | 'refused' | 'blocked';

export interface TemporaryFile {
  url: string;
  extension: string;
  remove(): void;
}

/** Good for one take. */
export interface Microphone {
  recorder: Pick<
    AudioRecorder,
    'record' | 'pause' | 'getStatus' | 'isRecording'
  >;
  /** Ends the take and frees the microphone, also when it rejects. */
  close(): Promise<TemporaryFile>;
}
