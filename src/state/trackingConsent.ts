import type { SystemTracking } from '@/services/tracking/tracking';
import { usePreferences } from './preferences';
import { askToConfirm } from './prompts';

/** Takes over the system's answer, which can change behind the app's back. */
export const isTrackingAllowed = async (
  system: SystemTracking | null,
): Promise<boolean> => {
  if (system)
    usePreferences.setState({ trackingConsent: await system.status() });
  return usePreferences.getState().trackingConsent === 'allowed';
};

const askOurselves = (): Promise<'allowed' | 'denied'> =>
  askToConfirm({
    title: 'Allow tracking?',
    message:
      'This lets us measure whether our own ads bring students to Coverslip. The app shows no ads, your cards are never shared, and everything works either way.',
    confirmLabel: 'Allow',
    cancelLabel: 'Ask not to track',
  }).then((isAllowed) => (isAllowed ? 'allowed' : 'denied'));

let asking: Promise<void> | undefined;

/** Shows one prompt, however many callers want it. */
export const askForTracking = (
  system: SystemTracking | null,
): Promise<void> => {
  asking ??= (system?.ask() ?? askOurselves())
    .then(
      (trackingConsent) => void usePreferences.setState({ trackingConsent }),
    )
    .finally(() => {
      asking = undefined;
    });
  return asking;
};
