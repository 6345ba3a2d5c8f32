:root {
  color-scheme: light dark;
  --system-font: -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif;
  --page: #e9edf5;
  --bezel: #0b1020;
  --label: #0b1020;
  --secondary-label: #555b6e;
  --tint: #0056cc;
  --tint-background: #e5f1ff;
  --panel: #fff;
  --outline: #dde1ea;
  --grouped-background: #f2f2f7;
  --cell: #fff;
  --fill: rgb(120 120 128 / 14%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #05070f;
    --bezel: #2a3452;
    --label: #eef2fc;
    --secondary-label: #a5aec6;
    --tint: #7db8ff;
    --tint-background: #12264a;
    --panel: #141b31;
    --outline: #2a3452;
    --grouped-background: #111114;
    --cell: #242428;
    --fill: rgb(120 120 128 / 26%);
  }
}

.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-width: 0;
  background: var(--page);
  color: var(--label);
  font-family: var(--system-font);
  -webkit-font-smoothing: antialiased;
}

.phone-screen {
  position: relative;
  flex: none;
  overflow: clip;
  isolation: isolate;
  user-select: none;
}

[data-framed='true'] .phone-screen {
  border-radius: 46px;
  box-shadow:
    0 0 0 10px var(--bezel),
    0 24px 60px rgb(11 16 32 / 30%);
}

[data-framed='true'][data-model='small'] .phone-screen {
  border-radius: 12px;
}

.app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--top-inset);
  padding: 4px 30px 0 42px;
  font-size: 16px;
  font-weight: 600;
  pointer-events: none;
}

[data-model='small'] .status-bar {
  padding: 2px 10px 0;
  font-size: 13px;
}

.status-bar [data-time]::before {
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto 0 0;
  width: 134px;
  height: 5px;
  margin: auto;
  padding: 8px;
  border-radius: 11px;
  background: currentColor content-box;
  cursor: pointer;
}

.home-screen ~ :is(.status-bar, .home-indicator) {
  color: #fff;
}
