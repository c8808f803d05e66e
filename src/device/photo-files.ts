import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative, because the document folder moves when iOS updates the app.
const photoFile = (path: string): File => new File(Paths.document, path);
const folder = (): Directory => new Directory(Paths.document, 'photos');

export async function keepPhoto(temporaryUri: string, path: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(temporaryUri).move(photoFile(path));
}

export async function listPhotos(): Promise<string[]> {
  const photos = folder();
  return photos.exists ? photos.list().map(({ name }) => `photos/${name}`) : [];
}

export const deletePhoto = async (path: string): Promise<void> => photoFile(path).delete();

export async function photoUri(path: string): Promise<string | null> {
  const file = photoFile(path);
  return file.exists ? file.uri : null;
}

/** The camera leaves each shot in the cache, where it would outlive its spot. */
export function discardShot(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
