import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/components/showToast";

export async function copyLink(url: string): Promise<void> {
  if (!(await setStringAsync(url)))
    throw new Error("setStringAsync resolved to false");
  showToast("Link copied");
}
