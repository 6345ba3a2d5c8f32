.system-screen.shield {
  padding-bottom: calc(var(--bottom-inset) + 24px);
  background: var(--tint-background);
  text-align: center;
}

.shield > div {
  margin: auto 32px;
}

.shield img {
  height: 132px;
}

.shield h1 {
  margin: 20px 0 12px;
  font-size: 27px;
  line-height: 32px;
}

.shield p {
  margin: 0;
  color: var(--secondary-label);
  line-height: 22px;
  white-space: pre-line;
}

.shield button {
  height: 60px;
  margin: 0 32px;
  font-weight: 600;
}
