/** Doubles the text as a phone's setting would, which a browser has no switch for. */
export function doubleText() {
  const texts = [...document.querySelectorAll("[dir=auto]:not([data-doubled])")]
    .filter((text) => !text.closest("[role=tablist], [role=progressbar], [aria-hidden=true]"))
    // The top bar's text grows less on a phone.
    .filter((text) => !text.parentElement.closest(":has(> * > h1)"));
  for (const text of texts) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    Object.assign(text.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
    text.dataset.doubled = "";
  }
  return texts.length;
}

/** The doubled texts that run off the screen. */
export function textPastTheEdge() {
  return [...document.querySelectorAll("[data-doubled]")]
    .filter((text) => text.getBoundingClientRect().right > innerWidth)
    .map((text) => text.textContent);
}
