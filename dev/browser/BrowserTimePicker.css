.time-picker {
  position: relative;
  display: flex;
  flex: none;
  align-self: center;
  justify-content: center;
  width: min(320px, 100%);
  height: 216px;
  color: var(--label);
  font: 23px var(--system-font);
}

.time-picker::before {
  content: '';
  position: absolute;
  inset: 91px 9px;
  border-radius: 8px;
  background: var(--fill);
}

.time-wheel {
  box-sizing: border-box;
  width: 68px;
  padding: 91px 0;
  overflow-y: scroll;
  outline: none;
  cursor: pointer;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(#0000 4%, #0007 42%, #000 42%, #000 58%, #0007 58%, #0000 96%);
}

.time-wheel > div {
  display: grid;
  place-items: center;
  scroll-snap-align: center;
}
