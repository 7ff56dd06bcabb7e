* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: var(--color-screen);
  color: var(--color-onScreen);
  font-family: Barlow, system-ui, sans-serif;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h2 {
  font-size: var(--font-heading);
}

ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--focus-color, var(--color-companion));
  outline-offset: 2px;
}

.page {
  max-width: 32rem;
  margin-inline: auto;
  padding: 0 var(--space-md) var(--space-xl);
}

.page[data-wide='true'] {
  max-width: 74rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm) var(--space-md);
  min-height: 64px;
  padding-block: var(--space-sm);

  /* The actions move to a row of their own before a word of the title breaks. */
  .grow {
    flex-basis: 7rem;
    min-width: auto;
    max-width: calc(100% - var(--touch-size) - var(--space-md));
    overflow-wrap: break-word;
  }

  h1 {
    font-size: clamp(1.375rem, 6vw, var(--font-title));
    font-weight: 800;
    line-height: 1.2;
    text-align: left;
  }

  p {
    color: var(--color-onScreenMuted);
    font-size: var(--font-small);
  }

  h1,
  p {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.page-footer a {
  display: inline-block;
  padding-inline: var(--space-md);
  color: inherit;
  line-height: var(--touch-size);
}

.logo {
  flex: none;
  width: 38px;
  height: 38px;
  background: var(--color-companion);
  mask: url('@/assets/logo.svg') center / contain no-repeat;
}

.stack,
.card,
.columns {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
}

.wrap {
  flex-wrap: wrap;
}

.grow {
  flex: 1;
  min-width: 0;
}

.card {
  --focus-color: var(--color-accent);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-card);
  color: var(--color-text);
}

.card-detail {
  margin-left: auto;
  font-size: var(--font-small);
}

.message-card {
  padding: var(--space-xl);

  > [role='status'] {
    display: grid;
    justify-items: center;
    gap: var(--space-sm);
    text-align: center;

    p {
      color: var(--color-textMuted);
    }
  }

  h2 {
    font-size: 1.375rem;
  }

  .icon-badge {
    --badge-size: 56px;
    border-radius: var(--radius-control);
  }
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--badge-size, 34px);
  height: var(--badge-size, 34px);
  border-radius: var(--radius-icon);
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--color-accent);

  .icon {
    width: 60%;
    height: 60%;
  }

  &[data-tone='success'] {
    color: var(--color-success);
  }
  &[data-tone='warning'] {
    color: var(--color-warning);
  }
  &[data-tone='error'] {
    color: var(--color-error);
  }
  &[data-tone='distance'] {
    color: var(--metric-distance);
  }
  &[data-tone='time'] {
    color: var(--metric-time);
  }
  &[data-tone='elevation'] {
    color: var(--metric-elevation);
  }
}

.hint {
  color: var(--color-textMuted);
  font-size: var(--font-small);
}

.footnote {
  color: var(--color-onScreenMuted);
  font-size: var(--font-small);
  text-align: center;
}

.error-text {
  color: var(--color-error);
  font-size: var(--font-small);
  font-weight: 700;
}

.skeleton {
  height: 9rem;
  border-radius: var(--radius-card);
  background: var(--color-screenRaised);
  animation: fade 0.9s infinite alternate;
}

@keyframes fade {
  to {
    opacity: 0.5;
  }
}

@media (min-width: 56rem) {
  .page-header {
    padding-block: var(--space-xl) var(--space-lg);
  }

  .columns {
    display: grid;
    grid-template-columns: 25rem minmax(0, 1fr);
    align-items: start;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
