import { useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useActions } from './useAppStore';

const INPUT_DEBOUNCE_MS = 300;

/** How often `event` would have fired in the last 7 days. `status` is loading, loaded or failed. */
export function useFiringPreview(deviceId, { direction, thresholdC, hysteresisC }) {
  const { previewEvent } = useActions();
  const [result, setResult] = useState(null);
  const latestQuery = useMemo(
    () => ({ direction, thresholdC, hysteresisC }),
    [direction, thresholdC, hysteresisC],
  );
  const [query] = useDebounce(latestQuery, INPUT_DEBOUNCE_MS);

  useEffect(() => {
    let isCurrent = true;
    previewEvent(deviceId, query).then(
      ({ firingCount }) => isCurrent && setResult({ query, status: 'loaded', firingCount }),
      () => isCurrent && setResult({ query, status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [previewEvent, deviceId, query]);

  return result?.query === latestQuery ? result : { status: 'loading' };
}
