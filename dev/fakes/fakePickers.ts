import type { PickerService, PickResult } from '../../src/services';
import type { DeviceStore } from './deviceState';
import type { Host } from './host';

const PHOTO_TYPES = 'image/jpeg,image/png';
const DOCUMENT_TYPES = `application/pdf,image/tiff,${PHOTO_TYPES}`;

export function createFakePickers(
  host: Host,
  store: DeviceStore,
  pickedFiles: Map<string, File>,
): PickerService {
  async function pickFiles(accept: string, maxCount: number): Promise<PickResult> {
    const chosenFiles = await host.chooseFiles({ accept, isMultiple: maxCount > 1 });
    if (chosenFiles.length === 0) {
      return { status: 'cancelled' };
    }
    const files = chosenFiles.slice(0, maxCount).map(file => {
      const uri = host.createUri(file);
      pickedFiles.set(uri, file);
      const mimeType = file.type || 'application/octet-stream';
      return { uri, name: file.name, mimeType, sizeBytes: file.size };
    });
    return { status: 'picked', files };
  }

  return {
    pickDocuments: () => pickFiles(DOCUMENT_TYPES, Infinity),
    pickPhotos: maxCount => pickFiles(PHOTO_TYPES, maxCount),
    async takePhoto() {
      const { camera } = store.getState();
      return camera === 'available' ? pickFiles(PHOTO_TYPES, 1) : { status: camera };
    },
  };
}
