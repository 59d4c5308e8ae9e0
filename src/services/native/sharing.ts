import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharingService } from '../sharing';
import {
  convertPathToUri,
  createParentDirectory,
  deleteIfPresent,
  getContentPath,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

// Path separators, URI delimiters, what other file systems refuse, and a leading dot.
const UNSAFE_NAME_PATTERN = /[/\\:*?"<>|#%]|^\./g;

export const sharing: SharingService = {
  async shareFile({ path, name, mimeType }) {
    const copyPath = `${SHARE_DIRECTORY}/${name.replace(UNSAFE_NAME_PATTERN, '_')}`;
    // An Android recipient reads the copy after the sheet closes, so it stays until the next share.
    await deleteIfPresent(SHARE_DIRECTORY);
    await createParentDirectory(copyPath);
    await copyFile(getContentPath(path), copyPath);
    const { success } = await Share.open({
      url: convertPathToUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
