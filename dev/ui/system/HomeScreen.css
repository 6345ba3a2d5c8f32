.system-screen.home-screen {
  justify-content: space-between;
  background:
    radial-gradient(120% 60% at 90% 100%, #d98a2b, transparent), linear-gradient(#22246b, #4a4ab8);
}

.app-grid {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  row-gap: 20px;
  padding: 28px 16px;
}

.app-grid button {
  display: grid;
  justify-items: center;
  gap: 6px;
  color: #fff;
  font-size: 12px;
}

/* iOS dims the icon of a shielded app. */
[data-shielded='true'] .app-icon {
  filter: brightness(0.6);
}

.dock {
  display: flex;
  justify-content: center;
  gap: 28px;
  margin: 0 12px 8px;
  padding: 16px;
  border-radius: 32px;
  background: rgb(255 255 255 / 24%);
}
