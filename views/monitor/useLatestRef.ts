import {type RefObject, useLayoutEffect, useRef} from 'react';

/** Gives a callback that outlives a render the value of the latest one. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
