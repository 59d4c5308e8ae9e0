import type { FileRecordStore, Host } from './host';
import { IframeWebView } from './IframeWebView';

const DATABASE_NAME = 'fakeDevice';
const STORE_NAME = 'files';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function createIndexedDbStore(): FileRecordStore {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  const database = waitForRequest(openRequest);

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }

  return {
    get: path => runRequest(store => store.get(path)),
    list: () => runRequest(store => store.getAll()),
    async put(record) {
      await runRequest(store => store.put(record));
    },
    delete: path => runRequest(store => store.delete(path)),
  };
}

const chooseFiles: Host['chooseFiles'] = ({ accept, isMultiple }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: isMultiple, hidden: true });
    const handleClose = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

/** Its storage and files survive a page reload, which stands for an app restart. */
export function createBrowserHost(): Host {
  return {
    storage: localStorage,
    fileRecords: createIndexedDbStore(),
    fetchFile: (url, options) => fetch(url, { ...options, cache: 'no-store' }),
    chooseFiles,
    createUri: blob => URL.createObjectURL(blob),
    onConnectivityChange(listener) {
      window.addEventListener('online', () => listener(true));
      window.addEventListener('offline', () => listener(false));
    },
    WebView: IframeWebView,
  };
}
