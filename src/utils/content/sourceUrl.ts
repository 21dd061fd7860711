/** Splits `url` for display, with a Japanese path decoded. */
export function splitSourceUrl(url: string): { host: string; path: string } {
  const [host = '', ...pathSegments] = url.replace(/^https?:\/\/(www\.)?/, '').split('/');
  const path = `/${pathSegments.join('/')}`;
  try {
    return { host, path: decodeURI(path) };
  } catch {
    // Older Japanese sites percent-encode EUC-JP or Shift_JIS, which decodeURI rejects.
    return { host, path };
  }
}
