// Files cross between Node and the page as strings, which Playwright passes much faster than arrays.

export function encodeBase64(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64');
}

/** Runs in the page. */
export function defineBase64Functions() {
  window.decodeBase64 = (text) => Uint8Array.from(atob(text), (unit) => unit.charCodeAt(0));
  window.encodeBase64 = (blob) =>
    new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1]);
      reader.readAsDataURL(blob);
    });
}
