declare global {
  /** React Native's FormData also accepts a file by URI, which the DOM's type omits. */
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function createPhotoForm(photoUri: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', { uri: photoUri, name: 'photo.jpg', type: 'image/jpeg' });
  return form;
}
