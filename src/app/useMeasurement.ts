import { useEffect, useRef } from 'react';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useOnReturn } from '@/hooks/useOnReturn';
import { useFrontRoute } from '@/navigation/frontRoute';
import { countDecks } from '@/services/library/queries/deckCount';
import { usePreferences } from '@/state/preferences';
import { showProblem } from '@/state/prompts';
import { useServices } from '@/state/services';
import { askForTracking, isTrackingAllowed } from '@/state/trackingConsent';

/** Asks for tracking consent at a quiet moment, and reports what is measured. */
export const useMeasurement = (): void => {
  const { analytics, systemTracking } = useServices();
  const route = useFrontRoute();
  const decks = useLibraryQuery(['deckCount'], countDecks).data;
  const isUnasked = usePreferences(
    ({ trackingConsent }) => trackingConsent === 'unknown',
  );

  useOnReturn(() => isTrackingAllowed(systemTracking));

  const isTimeToAsk =
    isUnasked &&
    Boolean(decks) &&
    (route === 'Decks' || route === 'DeckDetail');
  useEffect(() => {
    if (isTimeToAsk) askForTracking(systemTracking).catch(showProblem);
  }, [isTimeToAsk, systemTracking]);

  const decksBefore = useRef(decks);
  useEffect(() => {
    const before = decksBefore.current;
    decksBefore.current = decks;
    if (before === undefined || decks === undefined) return;
    if (decks > before) void analytics.record('deck_added');
  }, [analytics, decks]);

  useEffect(() => {
    if (route === 'Study') void analytics.record('study_opened');
  }, [analytics, route]);
};
