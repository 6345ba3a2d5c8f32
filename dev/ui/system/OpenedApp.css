.feed-post {
  display: grid;
  gap: 12px;
  margin-bottom: 14px;
  padding: 12px;
  border-radius: 16px;
  background: var(--cell);
}

.feed-post::before {
  content: '';
  height: 190px;
  border-radius: 10px;
  background:
    radial-gradient(circle at 76% 30%, #fffa 24px, transparent 25px),
    radial-gradient(70% 60% at 25% 110%, #0003 99%, transparent),
    linear-gradient(#fff5, transparent) currentColor;
}

.feed-post::after {
  content: '';
  width: 64%;
  height: 12px;
  border-radius: 6px;
  background: var(--fill);
}
