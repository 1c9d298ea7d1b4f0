.position-slider {
  flex: 1;
  min-width: 0;
  margin: 0;
  appearance: none;
  background: var(--track) center / 100% 6px no-repeat;
  cursor: pointer;
  touch-action: none;
}

.position-slider[aria-disabled='true'] {
  pointer-events: none;
}

/* A browser drops a whole rule that has another vendor's selector, so the thumb needs two. */
.position-slider::-webkit-slider-thumb {
  appearance: none;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--thumb);
}

.position-slider::-moz-range-thumb {
  width: 26px;
  height: 26px;
  border: 0;
  border-radius: 50%;
  background: var(--thumb);
}
