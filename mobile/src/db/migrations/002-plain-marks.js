// Search now folds curled quotes, dashes and the ellipsis, so the text that was stored folded follows.
const MARKS = { "''": "‘’‚ʼ′", '"': "“”„″", "-": "‐‑‒–—−", "...": "…" };

function refolded(column) {
  let sql = column;
  for (const [plain, marks] of Object.entries(MARKS)) {
    for (const mark of marks) sql = `replace(${sql}, '${mark}', '${plain}')`;
  }
  return sql;
}

export default `
  UPDATE entries SET foldedNarrative = ${refolded("foldedNarrative")} WHERE foldedNarrative IS NOT NULL;
  UPDATE skills SET searchText = ${refolded("searchText")}
`;
