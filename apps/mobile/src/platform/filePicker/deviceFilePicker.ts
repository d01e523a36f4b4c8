import { getDocumentAsync } from "expo-document-picker";
import type { FilePicker } from "./filePicker";
import { openAsset } from "./openAsset";

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android providers label CSV inconsistently, so a MIME filter would disable valid files.
    const result = await getDocumentAsync({ type: "*/*", base64: false });
    return result.canceled ? null : openAsset(result.assets[0]);
  },
};
