import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/components/showToast";

export async function copyText(
  text: string,
  confirmation: string,
): Promise<void> {
  if (!(await setStringAsync(text)))
    throw new Error("setStringAsync resolved to false");
  showToast(confirmation);
}
