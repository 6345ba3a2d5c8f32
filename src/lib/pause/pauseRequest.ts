import * as v from 'valibot';

import { ALL_TOKENS_REF } from '@/services/ScreenTime';

const pauseRequestSchema = v.object({
  eventId: v.string(),
  tokenRef: v.string(),
  pressedAt: v.string(),
  hour: v.number(),
  weekday: v.number(),
});

/** One request to open an app. It ends as the PauseEvent whose id is `eventId`. */
export type PauseRequest = v.InferOutput<typeof pauseRequestSchema>;

/** True for the `data` of the notification that the shield posts. */
export function isPauseRequest(data: unknown): data is PauseRequest {
  return v.is(pauseRequestSchema, data);
}

export function buildSelectionRequest(eventId: string, now: Date): PauseRequest {
  return {
    eventId,
    tokenRef: ALL_TOKENS_REF,
    pressedAt: now.toISOString(),
    hour: now.getHours(),
    weekday: now.getDay(),
  };
}
