import { ApiError } from '@pushrod/domain/errors';

let idCount = 0;

export const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const formatTime = (time) => new Date(time).toISOString();

/** Returns `record`, or throws as the server does for a missing record or a stale `version`. */
export function requireRecord(record, version = record?.version) {
  if (!record) throw new ApiError('not_found');
  if (record.version !== version) throw new ApiError('stale_version');
  return record;
}
