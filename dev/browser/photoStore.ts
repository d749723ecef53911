import type { PhotoStore } from '@/adapters/types';

const STORE_NAME = 'photos';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const openRequest = indexedDB.open('report-photos');
openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
const database = waitForRequest(openRequest);

async function queryStore<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await database).transaction(STORE_NAME, 'readwrite');
  return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
}

/** IndexedDB stands in for the document directory, so that photos survive a reload. */
export const browserPhotoStore: PhotoStore = {
  async savePhoto(userId, photoId, file) {
    const blob = await (await fetch(file.uri)).blob();
    await queryStore((store) => store.put(blob, [userId, photoId]));
  },

  async findPhoto(userId, photoId) {
    const blob = await queryStore<Blob | undefined>((store) => store.get([userId, photoId]));
    if (!blob) return null;
    return { uri: URL.createObjectURL(blob), name: `${photoId}.jpg`, mimeType: 'image/jpeg' };
  },

  deletePhoto: (userId, photoId) => queryStore((store) => store.delete([userId, photoId])),

  // In IndexedDB's key order, an array sorts after every string.
  deleteUserPhotos: (userId) =>
    queryStore((store) => store.delete(IDBKeyRange.bound([userId], [userId, []]))),
};
