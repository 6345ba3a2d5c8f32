/* Styles shared by the simulated system screens. */

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: var(--top-inset) 0 var(--bottom-inset);
  background: var(--grouped-background);
  font-size: 17px;
}

:where(.system-screen, .notification-banner) button {
  padding: 0;
  border: 0;
  background: none;
  color: var(--tint);
  font: inherit;
  cursor: pointer;
}

:where(.system-screen, .notification-banner) button:active {
  opacity: 0.55;
}

.large-title {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 16px;
  font-size: 30px;
}

.scroll-area {
  flex: 1;
  padding: 0 16px;
  overflow-y: auto;
}

.cell-group {
  display: grid;
  margin-bottom: 16px;
  border-radius: 12px;
  background: var(--cell);
}

.cell {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 46px;
  padding: 0 16px;
}

.cell + .cell {
  border-top: 1px solid var(--fill);
}

.cell > :is(span, strong) {
  flex: 1;
}

.cell small {
  color: var(--secondary-label);
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 23%;
  background-image: linear-gradient(#fff3, transparent);
}
