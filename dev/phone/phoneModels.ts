export const PHONE_MODELS = {
  small: { width: 375, height: 667, topInset: 20, bottomInset: 0 },
  medium: { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  large: { width: 440, height: 956, topInset: 62, bottomInset: 34 },
};

export type PhoneModelName = keyof typeof PHONE_MODELS;

export function findModelName(width: number): PhoneModelName {
  if (width <= PHONE_MODELS.small.width) return 'small';
  return width < PHONE_MODELS.large.width ? 'medium' : 'large';
}
