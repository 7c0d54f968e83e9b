const HTML_ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);
}

/** Removes the line breaks and indentation of a template, which would be repeated on every page. */
export function removeIndentation(markup: string): string {
  return markup.replace(/\n */g, "");
}
