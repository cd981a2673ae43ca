import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PackageOutput, PickedPackage } from './apkgParts';

/** The picker's copy is deleted once it is done with. */
export const openPicked = ({
  uri,
}: DocumentPickerAsset): PickedPackage & { release(): void } => {
  const file = new File(uri);
  return {
    size: file.size,
    read: () => file.bytes(),
    release: () => {
      if (file.exists) file.delete();
    },
  };
};

/** For one export. Each package goes to the share sheet as it is finished. */
export const packageOutputs = (): ((fileName: string) => PackageOutput) => {
  // Kept until the next export: the receiving app may read it late.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  return (fileName) => {
    const file = new File(folder, fileName);
    file.create();
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      finish: () => {
        handle.close();
        return shareAsync(file.uri, {
          mimeType: 'application/apkg',
          dialogTitle: fileName,
        });
      },
      discard: () => {
        handle.close();
        file.delete();
      },
    };
  };
};
