import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton } from "@/test/editorSteps";
import type { User } from "@/test/screenSteps";

export const EMAIL = "maya@oakline.example";

export async function enterCode(text = "482715") {
  fireEvent.changeText(await screen.findByLabelText("Code"), text);
}

export async function submitEmail(user: User, email = EMAIL) {
  await pressButton(user, "Continue with e-mail");
  await user.paste(await screen.findByLabelText("E-mail address"), email);
  await pressButton(user, "Send code");
}
