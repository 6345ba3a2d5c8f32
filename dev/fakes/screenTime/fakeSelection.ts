import type { PickerResult } from '@/services/ScreenTime';

/** Each of `tokenRefs` is `app:<name>` or `category:<name>`. */
export function buildPickerResult(tokenRefs: readonly string[]): PickerResult {
  return {
    selectionBlob: JSON.stringify(tokenRefs),
    appCount: tokenRefs.filter((tokenRef) => tokenRef.startsWith('app:')).length,
    categoryCount: tokenRefs.filter((tokenRef) => tokenRef.startsWith('category:')).length,
  };
}

export function decodeSelectionBlob(selectionBlob: string): string[] {
  return JSON.parse(selectionBlob) as string[];
}
