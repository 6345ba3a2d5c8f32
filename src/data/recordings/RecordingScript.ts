/** One spoken sentence and the time at which the renderer starts it. */
export type ScriptSegment = readonly [startSeconds: number, text: string];

/** A paragraph of the transcript. `title` is not spoken. */
export interface ScriptSection {
  title: string;
  segments: readonly [ScriptSegment, ...ScriptSegment[]];
}

export type RecordingScript = readonly ScriptSection[];
