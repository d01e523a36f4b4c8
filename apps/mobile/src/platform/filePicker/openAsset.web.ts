import type { DocumentPickerAsset } from "expo-document-picker";
import type { PickedFile } from "./filePicker";

export function openAsset({ name, file }: DocumentPickerAsset): PickedFile {
  if (!file) throw new TypeError(`asset.file is undefined for "${name}"`);
  return {
    name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
