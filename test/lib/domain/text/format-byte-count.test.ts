import { formatByteCount } from '@/lib/domain/text/format-byte-count';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [43_240_000, '43.2 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
