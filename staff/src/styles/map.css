.map {
  position: relative;
  isolation: isolate;
  .maplibregl-map {
    font: inherit;
  }
  canvas:focus-visible {
    outline-offset: -2px;
  }
  .maplibregl-ctrl-bottom-right {
    bottom: var(--space-lg);
  }
  .maplibregl-ctrl-group {
    overflow: hidden;
    border-radius: var(--radius-banner);
    background: var(--color-surface);
    box-shadow: var(--shadow-floating);
    button {
      width: var(--size-touch);
      height: var(--size-touch);
      border-color: var(--color-divider);
    }
    @media (prefers-color-scheme: dark) {
      .maplibregl-ctrl-icon {
        filter: invert(1);
      }
    }
  }
}
.map-hint,
.map-attribution,
.map-crosshair {
  position: absolute;
  z-index: 2;
  pointer-events: none;
}
.map-hint {
  top: var(--space-md);
  right: var(--space-md);
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-left: var(--space-md);
  border: var(--border);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  font-size: 0.875rem;
  font-weight: 600;
}
.map-attribution {
  right: 0;
  bottom: 0;
  padding: 1px var(--space-sm);
  border-top-left-radius: var(--radius-badge);
  background: var(--color-surface);
  color: var(--color-textSecondary);
  font-size: 11px;
}
/* Marks the position that Enter picks. */
.map-crosshair {
  top: 50%;
  left: 50%;
  display: none;
  font-size: 28px;
  translate: -50% -50%;
  .map:has(canvas:focus-visible) & {
    display: block;
  }
}
.pin {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: var(--tone, var(--color-text));
  box-shadow: var(--shadow-floating);
  color: var(--color-surface);
  font-size: 14px;
  font-weight: 700;
  cursor: pointer;
}
.numbered {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  .pin {
    flex: none;
    box-shadow: none;
  }
}

/* On a phone the map is above the panel, and the hint is above the map instead of covering it. */
@media (width < 48rem) {
  .map {
    --map-height: 38dvh;
    display: grid;
    grid-template-rows: auto var(--map-height);
    order: -1;
    .maplibregl-map {
      grid-row: 2;
    }
  }
  .map-hint {
    position: static;
    margin: 0;
    padding-inline: var(--space-lg);
    border: 0;
    border-radius: 0;
    box-shadow: none;
    font-size: 0.8125rem;
  }
  .map-crosshair {
    top: calc(100% - var(--map-height) / 2);
  }
}
