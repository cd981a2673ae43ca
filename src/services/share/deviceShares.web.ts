import { type Share, type ShareInbox, shareOfScratchFiles } from './shareInbox';

const carriesFiles = (event: DragEvent): boolean =>
  event.dataTransfer?.types.includes('Files') ?? false;

/** Files dropped anywhere on the page. */
export const openDeviceShares = (): ShareInbox => {
  const waiting: Share[] = [];
  return {
    hasWaiting: () => waiting.length > 0,
    take: () => waiting.shift(),
    watch: (onArrival) => {
      // Left alone, the browser would leave the app to show the file.
      const claim = (event: DragEvent): void => {
        if (carriesFiles(event)) event.preventDefault();
      };
      const receive = (event: DragEvent): void => {
        claim(event);
        const files = Array.from(event.dataTransfer?.files ?? [], (file) => ({
          url: URL.createObjectURL(file),
          name: file.name,
        }));
        if (files.length === 0) return;
        waiting.push(shareOfScratchFiles(files));
        onArrival();
      };
      const watching = new AbortController();
      window.addEventListener('dragover', claim, { signal: watching.signal });
      window.addEventListener('drop', receive, { signal: watching.signal });
      return () => watching.abort();
    },
  };
};
