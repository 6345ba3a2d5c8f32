import { Dimensions } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';

import { createObservable, type Observable } from '@/lib/createObservable';

import { findModelName, PHONE_MODELS, type PhoneModelName } from '../phone/phoneModels';
import type { PhoneState } from '../phone/phoneState';
import { FONT_SCALE } from './fontScale';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const FRAME_MARGIN = 24;

export interface ScreenLayout extends Metrics {
  /** False at phone width, where the screen fills the browser window. */
  isFramed: boolean;
  modelName: PhoneModelName;
}

function measureLayout(framedModelName: PhoneModelName): ScreenLayout {
  const isFramed = innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
  const modelName = isFramed ? framedModelName : findModelName(innerWidth);
  const model = PHONE_MODELS[modelName];
  const size = isFramed
    ? { width: model.width, height: Math.min(model.height, innerHeight - 2 * FRAME_MARGIN) }
    : { width: innerWidth, height: innerHeight };
  return {
    isFramed,
    modelName,
    frame: { x: 0, y: 0, ...size },
    insets: { top: model.topInset, right: 0, bottom: model.bottomInset, left: 0 },
  };
}

/** Follows the size of the phone's screen and makes `Dimensions` report it as the window. */
export function trackScreenLayout(state: Observable<PhoneState>): Observable<ScreenLayout> {
  const layout = createObservable(measureLayout(state.getValue().modelName));

  function updateLayout(): void {
    const nextLayout = measureLayout(state.getValue().modelName);
    const { width, height } = nextLayout.frame;
    // Dimensions.set throws in a browser. This listener runs first, so the others see the change.
    Object.assign(Dimensions.get('window'), { width, height, fontScale: FONT_SCALE });
    layout.setValue(nextLayout);
  }

  Dimensions.addEventListener('change', updateLayout);
  state.subscribe(({ modelName }) => {
    const currentLayout = layout.getValue();
    if (currentLayout.isFramed && currentLayout.modelName !== modelName) {
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
  updateLayout();
  return layout;
}
