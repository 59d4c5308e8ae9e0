import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/services';
import { createMemoryStorage } from './deviceState';
import type { FileRecord, Host } from './host';

/** Runs no page. A test reads the view's `html` prop and fires its `message` event. */
function InertWebView({ ref, ...props }: WebViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ postMessage() {} }), []);
  return <View {...props} />;
}

/** The host under Jest: every download succeeds without a network, and every picker is cancelled. */
export function createMemoryHost(): Host {
  const records = new Map<string, FileRecord>();
  let uriCount = 0;

  return {
    storage: createMemoryStorage(),
    fileRecords: {
      get: async path => records.get(path),
      list: async () => [...records.values()],
      async put(record) {
        records.set(record.path, record);
      },
      async delete(path) {
        records.delete(path);
      },
    },
    fetchFile: async url => new Response(url),
    chooseFiles: async () => [],
    createUri: () => `memory://files/${++uriCount}`,
    onConnectivityChange() {},
    WebView: InertWebView,
  };
}
