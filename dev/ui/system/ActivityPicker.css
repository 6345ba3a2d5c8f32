.system-screen.picker-backdrop {
  padding: calc(var(--top-inset) + 10px) 0 0;
  background: rgb(0 0 0 / 35%);
}

.activity-picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding-bottom: var(--bottom-inset);
  border-radius: 14px 14px 0 0;
  background: var(--grouped-background);
}

.activity-picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.activity-picker header button {
  width: 84px;
  height: 56px;
}

.activity-picker input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--tint);
}
