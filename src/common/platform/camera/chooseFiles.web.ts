/** Opens the browser's file dialog. Empty if that is cancelled. */
export function chooseFiles(settings: {accept: string; multiple?: boolean; capture?: string}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true, ...settings});
  // Safari forgets an input that is not on the page while its camera is open.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
