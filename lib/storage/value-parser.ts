import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';
import type { z } from 'zod/v3';

import { parseJson } from './parse-json';
import { type KeyKind, parseKeyName, type StorageKey } from './storage-keys';

export type ParseResult<Value> =
  { status: 'valid'; value: Value } | { status: 'invalid'; value?: undefined; json: unknown };

type ValueParser = <Value>(key: StorageKey<Value>, text: string) => ParseResult<Value>;

/** The number of results that stay in memory. Every other kind keeps one. */
const CACHE_SIZES: Partial<Record<KeyKind, number>> = {
  // The rows that the Reports tab mounts on a tablet.
  summaries: 24,
  // About 200 sessions, which covers the 12 months that a student's page opens on.
  history: 4,
  // Saving a session marks a student as stale and then restores the previous text.
  'student-index': 2,
};

function parseValue<Value>(schema: z.ZodType<Value>, text: string): ParseResult<Value> {
  const json = parseJson(text);
  const parsed = schema.safeParse(json);
  return parsed.success ? { status: 'valid', value: parsed.data } : { status: 'invalid', json };
}

/**
 * Validation is the slow part of a read, so recent results are reused. They are looked up by the
 * whole `text`, so none can be out of date. Callers share a result, and must not mutate it.
 */
export function createValueParser(): ValueParser {
  const getKindParser = memoize((kind: KeyKind) =>
    lruMemoize(parseValue, { maxSize: CACHE_SIZES[kind] ?? 1 }),
  );
  return ({ name, schema }, text) => {
    const parseText = getKindParser(parseKeyName(name).kind);
    return parseText(schema, text);
  };
}
