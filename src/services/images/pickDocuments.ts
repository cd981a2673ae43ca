import { getDocumentAsync } from 'expo-document-picker';
import type { Picked } from './sourceFile';

export const pickDocuments = async (
  type: string,
  multiple: boolean,
): Promise<Picked> => {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  if (!assets?.length) return { status: 'cancelled' };
  return {
    status: 'picked',
    files: assets.map(({ uri, name }) => ({ url: uri, name })),
  };
};
