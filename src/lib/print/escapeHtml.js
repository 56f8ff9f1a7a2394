const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Returns `value` as HTML text that is safe in an element and in a quoted attribute. */
export const escapeHtml = (value) =>
  String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
