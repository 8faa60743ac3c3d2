.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 24rem);
  place-content: center;
  gap: var(--space-md);
  padding: var(--space-lg);
  form {
    padding: var(--space-xl);
    border-radius: var(--radius-card);
    background: var(--color-surface);
    box-shadow: var(--shadow-floating);
  }
  img {
    width: 56px;
    height: 56px;
    border-radius: var(--radius-banner);
  }
  > .link {
    justify-self: center;
  }
}
.shell {
  --panel-width: 29rem;
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-xl);
  padding: var(--space-sm) var(--space-xl);
  border-bottom: var(--border);
  background: var(--color-surface);
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: var(--space-xs);
    a {
      display: flex;
      align-items: center;
      gap: 0.4em;
      min-height: var(--control-height);
      padding: 0 var(--space-md);
      border: 1px solid transparent;
      border-radius: var(--radius-round);
      color: var(--color-textSecondary);
      font-weight: 600;
      text-decoration: none;
      &[aria-current] {
        border-color: var(--color-primary);
        background: var(--color-primaryTint);
        color: var(--color-primary);
      }
    }
  }
}
.brand {
  color: var(--color-textSecondary);
  font-size: 1.125rem;
  font-weight: 500;
  strong {
    color: var(--color-text);
    font-weight: 700;
  }
}
.account {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  margin-left: auto;
  color: var(--color-textSecondary);
}
.workspace {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / min(var(--panel-width), 55%) minmax(0, 1fr);
  min-height: 0;
  > form {
    display: contents;
  }
}
.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-right: var(--border);
  background: var(--color-surface);
}
.panel-body {
  flex: 1;
  overflow-y: auto;
  padding: var(--space-lg) var(--space-xl);
}
.panel-footer {
  padding: var(--space-md) var(--space-xl);
  border-top: var(--border);
  background: var(--color-surface);
}
.card {
  border: var(--border);
  border-radius: var(--radius-card);
  &[data-selected='true'] {
    border-color: var(--color-primary);
    box-shadow: 0 0 0 1px var(--color-primary);
  }
}
.card-summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  width: 100%;
  padding: var(--space-md) var(--space-lg);
  border: 0;
  border-radius: inherit;
  background: none;
  text-align: start;
  cursor: pointer;
  &[aria-expanded='false']:hover {
    background: var(--color-background);
  }
}
.card-details {
  --column-width: 8rem;
  padding: 0 var(--space-lg) var(--space-lg);
  .button {
    padding: 0 var(--space-md);
    font-size: 0.875rem;
  }
}
.tour-point {
  position: relative;
  padding: 0 var(--space-md);
  border-radius: var(--radius-banner);
  summary {
    min-height: var(--control-height);
    margin-right: calc(3 * var(--control-height) - var(--space-md));
    align-content: center;
    cursor: pointer;
  }
  .stack,
  > .field-error {
    padding-bottom: var(--space-md);
  }
}
.tour-point-actions {
  position: absolute;
  top: 0;
  right: 0;
  display: flex;
}
.rider-preview {
  position: fixed;
  bottom: var(--space-xl);
  left: calc(min(var(--panel-width), 55%) + var(--space-lg));
  z-index: 2;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  width: min(22rem, 35%);
  padding: var(--space-md) var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}
.article-pane {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  align-content: start;
  justify-content: center;
  gap: var(--space-sm);
  overflow-y: auto;
  padding: var(--space-xxl) var(--space-lg);
  article {
    min-height: 20rem;
    padding: var(--space-xl);
    border-radius: var(--radius-sheet);
    background: var(--color-surface);
    box-shadow: var(--shadow-floating);
    font-size: 1.0625rem;
  }
  h2 {
    font-size: 1.625rem;
    letter-spacing: -0.025em;
  }
}

/* On a phone the whole page scrolls. */
@media (width < 48rem) {
  html {
    scroll-padding-bottom: 10rem;
  }
  .shell {
    height: auto;
  }
  .top-bar {
    gap: 0 var(--space-sm);
    padding: var(--space-xs) var(--space-lg) var(--space-sm);
    nav {
      order: 1;
      width: 100%;
    }
  }
  .brand {
    font-size: 0.9375rem;
  }
  .account-name {
    display: none;
  }
  .workspace {
    display: flex;
    flex-direction: column;
  }
  .panel {
    flex: 1;
    border: 0;
  }
  .panel-body {
    overflow: visible;
    padding: var(--space-lg);
  }
  .panel-footer {
    position: sticky;
    bottom: 0;
    z-index: 3;
    padding: var(--space-sm) var(--space-lg);
  }
  .rider-preview {
    position: static;
    width: auto;
    box-shadow: none;
  }
}

/* With large text on a phone, a point's buttons get their own row and the footer scrolls. */
@container (width < 16rem) {
  .tour-point summary {
    margin-right: 0;
  }
  .tour-point-actions,
  .panel-footer {
    position: static;
  }
}
