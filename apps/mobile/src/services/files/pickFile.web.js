const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    for (const event of ['change', 'cancel']) {
      input.addEventListener(event, () => {
        input.remove();
        resolve(input.files[0]);
      });
    }
    // Safari tells only an input that is in the page.
    document.body.append(input);
    input.click();
  });

// Unlike `file.text()`, this follows the byte order mark of a UTF-16 file.
const textOf = (file) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

export async function pickFile(checkSize) {
  const file = await chooseFile();
  if (!file) return null;
  checkSize(file.size);
  return { name: file.name, text: await textOf(file) };
}
