import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "./filePicker";

export function openAsset({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}
