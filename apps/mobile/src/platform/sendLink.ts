import { Share } from "react-native";

export async function sendLink(url: string, title: string): Promise<void> {
  await Share.share({ title, message: url }, { subject: title });
}
