const PREVIEW_CSS = `
  /* A multiline input grows with its text. */
  textarea { field-sizing: content; }

  /* The frame around an input shows its focus. */
  input, textarea { outline: none; }
  /* A covered screen keeps its layout. Without one, FlashList would mount all of its rows. */
  #root [style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** Makes a browser lay out views as a phone does. */
export function addPreviewStyles() {
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_CSS}</style>`);
}
