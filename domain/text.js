const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` code units of `text`, without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');

export const joinLines = (lines) => lines.filter(Boolean).join('\n');
