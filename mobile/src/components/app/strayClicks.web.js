/**
 * A browser changes screens at once, so the second half of a double click would press whatever the first had
 * put in its place: "Log again", then "Save draft". This drops that click.
 */
export function ignoreStrayClicks() {
  let first = null;
  function check(event) {
    if (event.detail < 2) first = event.target;
    else if (first?.checkVisibility?.() === false) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  window.addEventListener("click", check, { capture: true });
}
