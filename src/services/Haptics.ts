export type HapticEffect = 'selection' | 'light' | 'soft' | 'heavy' | 'success';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
