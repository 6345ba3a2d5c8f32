.panel {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100dvh - 40px);
  padding: 18px;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--panel);
  box-shadow: 0 8px 40px rgb(11 16 32 / 14%);
  font: 13px/18px Archivo-Medium;
}

[data-framed='false'] .panel {
  position: fixed;
  top: 30px;
  box-shadow: 0 0 0 100vmax rgb(5 7 15 / 55%);
}

.panel :is(h1, legend) {
  margin: 0;
  padding: 0 0 6px;
  font: 18px/20px Archivo-Black;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel legend {
  color: var(--secondary-label);
  font-size: 11px;
  line-height: 14px;
}

.panel p {
  margin: 0;
  color: var(--secondary-label);
}

.panel-group {
  display: flex;
  flex-direction: column;
  gap: 5px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 5px;
}

.panel :is(button, select, input) {
  box-sizing: border-box;
  min-width: 0;
  height: 28px;
  padding: 0 7px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--panel);
  color: inherit;
  font: inherit;
}

.panel-row select {
  width: 156px;
}

.panel-row :is(button, input) {
  flex: auto;
}

.panel button,
.panel-toggle {
  border: 0;
  background: var(--tint-background);
  color: var(--tint);
  font-family: Archivo-Bold;
  white-space: nowrap;
  cursor: pointer;
}

.panel button[data-primary] {
  background: var(--tint);
  color: var(--panel);
}

.panel button:active {
  opacity: 0.55;
}

.panel-toggle {
  position: fixed;
  top: 0;
  z-index: 1;
  width: 112px;
  height: 24px;
  border-radius: 0 0 12px 12px;
  font-size: 12px;
}
