export type TrackingConsent = 'unknown' | 'allowed' | 'denied';

/** The system's own tracking permission, which overrules ours. */
export interface SystemTracking {
  status(): Promise<TrackingConsent>;
  ask(): Promise<TrackingConsent>;
}
