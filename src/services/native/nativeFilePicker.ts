import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {FilePicker} from '../deviceServices';
import {readResponseText} from '../import/readResponseText';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    try {
      // In the default mode, iOS leaves a copy of the file in the app's temporary directory.
      const [file] = await pick({mode: 'open'});
      return {
        name: file.name ?? '',
        byteCount: file.size ?? 0,
        readText: async () => readResponseText(await fetch(file.uri)),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
