import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PackageOutput, PickedPackage } from './apkgParts';

export const openPicked = ({
  uri,
  file,
}: DocumentPickerAsset): PickedPackage & { release(): void } => ({
  size: file?.size ?? 0,
  read: async () => new Uint8Array((await file?.arrayBuffer()) ?? []),
  release: () => URL.revokeObjectURL(uri),
});

// The browser gives no sign of when a download has taken its bytes.
const DOWNLOAD_GRACE_MS = 60_000;

export const packageOutputs =
  (): ((fileName: string) => PackageOutput) => (fileName) => {
    const pieces: Uint8Array[] = [];
    return {
      write: (bytes) => pieces.push(bytes),
      finish: async () => {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(
          new Blob(pieces as BlobPart[], { type: 'application/octet-stream' }),
        );
        link.download = fileName;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
      },
      discard: () => pieces.splice(0),
    };
  };
