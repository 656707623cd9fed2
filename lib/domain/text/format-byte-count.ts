/** Returns "17 KB" or "43.2 MB", in the decimal units that a phone's storage settings use. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
