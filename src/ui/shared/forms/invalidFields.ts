import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views of a FormScreen's fields that show an error. Null outside a FormScreen. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the ref for a field's view, and lists that view in the context while isInvalid is true. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) {
      return undefined;
    }
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

/** Returns the vertical offset in `content` of the topmost field. `fields` must not be empty. */
export async function measureTopmostOffset(fields: Set<View>, content: View): Promise<number> {
  const offsets = await Promise.all(
    [...fields].map(
      field => new Promise<number>(resolve => field.measureLayout(content, (_x, y) => resolve(y))),
    ),
  );
  return Math.min(...offsets);
}
