button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}
.button,
.chip,
.link,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.4em;
  min-height: var(--control-height);
  border: 0;
  border-radius: var(--radius-round);
  background: none;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    opacity: 0.7;
  }
  &:disabled {
    opacity: 0.35;
    cursor: default;
  }
}
.button {
  padding: 0 var(--space-lg);
  background: var(--tint, var(--color-neutralTint));
  color: var(--tone, var(--color-text));
  &.primary {
    background: var(--color-primary);
    color: var(--color-onPrimary);
  }
  &.danger {
    background: var(--color-danger);
    color: var(--color-surface);
  }
  &.large {
    min-height: var(--size-touch);
    padding: 0 var(--space-xl);
    font-size: 1rem;
  }
  &[aria-busy='true'] {
    cursor: progress;
    &::before {
      content: '';
      width: 1em;
      height: 1em;
      border: 2px solid;
      border-right-color: transparent;
      border-radius: 50%;
      animation: spin 1s linear infinite;
    }
  }
}
.link {
  width: fit-content;
  padding: 0;
  color: var(--tone, var(--color-primary));
}
.icon-button {
  width: var(--control-height);
  color: var(--color-textSecondary);
}
.chip {
  position: relative;
  width: fit-content;
  padding: var(--space-xs) var(--space-md);
  border: var(--border);
  border-radius: var(--radius-card);
  font-size: 0.875rem;
  text-align: start;
  &[aria-pressed='true'],
  &:has(:checked) {
    border-color: var(--color-primary);
    background: var(--color-primaryTint);
    color: var(--color-primary);
  }
}
.chip:has(.line-badge) {
  gap: var(--space-xs);
  padding-inline: var(--space-sm);
}
/* The label is the visible control; the input stays for the keyboard and for screen readers. */
.chip input,
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.choice {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 2rem;
  padding-block: var(--space-xs);
  cursor: pointer;
  input {
    flex: none;
    width: 1.125rem;
    height: 1.125rem;
  }
}
.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: calc(var(--control-height) / 2);
  background: var(--color-neutralTint);
  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-height: calc(var(--control-height) - 6px);
    padding: 0 0.5rem;
    border-radius: var(--radius-round);
    font-size: 0.875rem;
    font-weight: 600;
    &:has(:checked) {
      background: var(--color-text);
      color: var(--color-surface);
    }
  }
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.label,
.field > label:not(.choice),
legend {
  padding: 0;
  color: var(--color-textSecondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
legend {
  margin-bottom: 6px;
}
input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid color-mix(in srgb, var(--color-textSecondary) 45%, transparent);
  border-radius: var(--radius-banner);
  background: var(--color-surface);
  &::placeholder {
    color: var(--color-textSecondary);
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
  }
  /* Safari zooms in on a field whose text is smaller than 16 pixels. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}
/* A date field neither wraps nor scrolls, so its text is limited to the size at which the time fits. */
.field:has(> [type='datetime-local']) {
  container-type: inline-size;
  > input {
    font-size: min(1em, (100cqi - 2 * var(--space-md)) / 13.5);
  }
}
textarea {
  min-height: 5rem;
  max-height: 24rem;
  resize: vertical;
  field-sizing: content;
}
.field-error {
  display: flex;
  gap: var(--space-xs);
  color: var(--color-danger);
  font-size: 0.8125rem;
  font-weight: 500;
  .lucide {
    margin-top: 0.125em;
  }
}
.search {
  position: relative;
  width: 100%;
  > .lucide {
    position: absolute;
    top: calc(var(--control-height) / 2);
    left: var(--space-md);
    color: var(--color-textSecondary);
    translate: 0 -50%;
  }
  > input:not([type]) {
    padding-left: 2.25rem;
  }
}
.search-results {
  position: absolute;
  top: calc(100% + var(--space-xs));
  z-index: 4;
  width: 100%;
  max-height: 16rem;
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--radius-banner);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  li,
  &:is(p) {
    min-height: var(--control-height);
    padding: 0.625rem var(--space-md);
  }
  [data-highlighted='true'] {
    background: var(--color-primaryTint);
    cursor: pointer;
  }
}
dialog {
  --tone: initial;
  --tint: initial;
  width: 26rem;
  max-width: calc(100vw - var(--space-xxl));
  margin: auto;
  padding: var(--space-xl);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: var(--color-text);
  &:not([open]) {
    display: none;
  }
  &::backdrop {
    background: var(--color-scrim);
  }
}
