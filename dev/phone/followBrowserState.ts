import type { SimulatedPhone } from './createSimulatedPhone';

/** Derives Ajar's status from the page's visibility, and Reduce Motion from the media query. */
export function followBrowserState({ fakes, state }: SimulatedPhone): void {
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  let wasVisible = true;

  function updateAppStatus(): void {
    const isVisible = !document.hidden && state.getValue().foregroundName === 'Ajar';
    if (isVisible === wasVisible) return;
    wasVisible = isVisible;
    fakes.appState.setStatus('inactive');
    fakes.appState.setStatus(isVisible ? 'active' : 'background');
  }

  function updateReduceMotion(): void {
    fakes.accessibility.setReduceMotion(reducedMotionQuery.matches);
  }

  state.subscribe(updateAppStatus);
  document.addEventListener('visibilitychange', updateAppStatus);
  reducedMotionQuery.addEventListener('change', updateReduceMotion);
  updateAppStatus();
  updateReduceMotion();
}
