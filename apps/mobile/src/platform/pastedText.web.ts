let pastedText = "";

// The event carries the text without the permission prompt that reading the clipboard causes.
document.addEventListener("paste", (event) => {
  pastedText = event.clipboardData?.getData("text/plain") ?? "";
});

/** Returns the text of the user's last paste, with its line breaks. */
export function getPastedText(): Promise<string> {
  return Promise.resolve(pastedText);
}
