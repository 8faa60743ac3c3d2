* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
.theme {
  --control-height: 2.5rem;
  --border: 1px solid var(--color-divider);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--color-background);
  color: var(--color-text);
  accent-color: var(--color-primary);
  font:
    0.9375rem/1.4 'Inter Variable',
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: break-word;
  @media (pointer: coarse) {
    --control-height: var(--size-touch);
  }
}
[data-tone='primary'] {
  --tone: var(--color-primary);
  --tint: var(--color-primaryTint);
}
[data-tone='accent'] {
  --tone: var(--color-accent);
  --tint: var(--color-accentTint);
}
[data-tone='bike'] {
  --tone: var(--color-bike);
  --tint: var(--color-bikeTint);
}
[data-tone='warning'] {
  --tone: var(--color-warning);
  --tint: var(--color-warningTint);
}
[data-tone='danger'] {
  --tone: var(--color-danger);
  --tint: var(--color-dangerTint);
}
[data-tone='neutral'] {
  --tone: var(--color-neutral);
  --tint: var(--color-neutralTint);
}
:focus-visible,
label:has(> input:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.025em;
  &:focus-visible {
    outline: none;
  }
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
strong {
  font-weight: 600;
}
.lucide {
  flex: none;
  width: 1.15em;
  height: 1.15em;
}
.headline {
  font-size: 1.0625rem;
  line-height: 1.3;
}
.secondary,
.caption {
  color: var(--color-textSecondary);
}
.caption {
  font-size: 0.8125rem;
}
.plain-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  &.compact {
    gap: var(--space-sm);
  }
  &:empty {
    display: none;
  }
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  &:empty {
    display: none;
  }
  &.spread {
    justify-content: space-between;
  }
  &.end {
    justify-content: end;
  }
}
.grow {
  flex: 1;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width, 11rem), 100%), 1fr));
  gap: var(--space-md);
}
.tag,
.line-badge {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  width: fit-content;
  padding: 0.2rem 0.65rem;
  font-size: 0.875rem;
}
.tag {
  border-radius: var(--radius-round);
  background: var(--tint);
  color: var(--tone);
  font-weight: 600;
}
.line-badge {
  min-width: 2.75rem;
  border-radius: var(--radius-badge);
  font-weight: 700;
}
.banner {
  display: flex;
  gap: var(--space-sm);
  padding: 0.625rem var(--space-md);
  border-radius: var(--radius-banner);
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
  > .lucide {
    margin-top: 0.125em;
  }
  > div {
    min-width: 0;
  }
}
.empty-state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-md);
  margin: auto;
  padding: var(--space-xxl) var(--space-lg);
  color: var(--color-textSecondary);
  text-align: center;
}
.illustration {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: var(--radius-card);
  background: var(--color-primaryTint);
  color: var(--color-primary);
  font-size: 34px;
  clip-path: polygon(0 0, 70% 0, 100% 30%, 100% 100%, 0 100%);
}
.spinner {
  font-size: 1.75rem;
  animation: spin 1s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
