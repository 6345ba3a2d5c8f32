.notification-banner {
  position: absolute;
  inset: calc(var(--top-inset) + 6px) 10px auto;
  display: grid;
  grid-template-columns: 1fr 48px;
  border-radius: 22px;
  background: var(--cell);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
}

.notification-banner button:first-child {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 0 14px 14px;
  color: var(--label);
  font-size: 15px;
  line-height: 19px;
  text-align: left;
}

.notification-banner button:last-child {
  color: var(--secondary-label);
  font-size: 22px;
}

.notification-banner strong {
  display: block;
}
