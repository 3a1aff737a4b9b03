/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true, ...options });
  // A detached input can be garbage-collected while the chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}
