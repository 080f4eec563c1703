/** Returns an element of `public/index.html`. */
export function getElement<Element extends HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id ${id}`);
  return element as Element;
}
