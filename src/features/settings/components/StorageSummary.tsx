import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import {
  loadLibrarySize,
  measureMedia,
} from '@/services/storage/storageSummary';
import { useServices } from '@/state/services';
import { formatBytes } from '@/utils/formatBytes';
import { describeProblem } from '@/utils/problems';
import { Fact } from './Fact';

export const StorageSummary = ({
  questions,
}: {
  questions: number;
}): ReactElement => {
  const { library } = useServices();
  const size = useLibraryQuery(['librarySize'], loadLibrarySize);
  // Apart from the query above, so that the library is not held meanwhile.
  const media = useQuery({
    queryKey: ['mediaBytes', size.dataUpdatedAt],
    queryFn: () => measureMedia(library),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const error = size.error ?? media.error;
  return (
    <Panel>
      <AppText role="heading" kind="heading">
        Storage
      </AppText>
      <Fact label="Decks" value={size.data?.decks.toLocaleString()} />
      <Fact label="Questions" value={questions.toLocaleString()} />
      <Fact label="Images" value={size.data?.images.toLocaleString()} />
      <Fact
        label="Space used"
        value={
          size.data && media.data !== undefined
            ? formatBytes(size.data.databaseBytes + media.data)
            : undefined
        }
      />
      {error ? <Banner tone="danger" message={describeProblem(error)} /> : null}
    </Panel>
  );
};
