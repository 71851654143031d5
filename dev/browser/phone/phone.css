.phone-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: #e7e5e1;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #1b1b1d;
  border-radius: 52px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

/* The filter gives black over light content and white over dark content. */
.system-bar {
  position: fixed;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 8% auto;
  mask: url(./clock.svg) left / auto no-repeat,
    url(./indicators.svg) right / auto no-repeat;
}

[dir='rtl'] .status-bar {
  mask-position: right, left;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}
