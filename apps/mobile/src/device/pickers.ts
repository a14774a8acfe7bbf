import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

export interface LocalFile {
  uri: string;
  name: string;
  isImage: boolean;
  byteCount?: number;
}

export function describePhoto(photo: { uri: string; fileName?: string | null }): LocalFile {
  return { uri: photo.uri, name: photo.fileName ?? 'photo.jpg', isImage: true };
}

/** The system picker grants access to the chosen photos only, so no permission is requested. */
export async function pickPhotos(allowsMultipleSelection: boolean): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection,
  });
  return (assets ?? []).map(describePhoto);
}

export async function isPhotoAccessDenied(): Promise<boolean> {
  const { status } = await getMediaLibraryPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

export async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
    uri,
    name,
    byteCount: size,
    isImage: mimeType?.startsWith('image/') ?? false,
  }));
}
