/* Shown until the script has loaded. */
#root:empty::before {
  content: 'Finding the rider…';
  display: grid;
  place-items: center;
  min-height: 60vh;
  font-size: var(--font-heading);
}

.figure {
  font-size: var(--font-metric);
  font-weight: 800;
  line-height: 1.1;

  small {
    font-size: var(--font-small);
  }
}

.card.status-card,
.card.stop-card {
  gap: var(--space-sm);
  padding-block: var(--space-md);
}

.status-card {
  h2 {
    line-height: 1.1;
  }

  progress {
    width: 100%;
    height: 10px;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-full);
    background: var(--color-border);
    appearance: none;
  }

  ::-webkit-progress-bar {
    background: none;
  }

  ::-webkit-progress-value {
    background: var(--color-success);
  }

  ::-moz-progress-bar {
    background: var(--color-success);
  }
}

.status-figures {
  justify-content: space-between;

  strong {
    font-size: var(--font-heading);
  }
}

.card.stop-card {
  padding-bottom: 0;

  select {
    font-weight: 700;
  }

  a {
    margin-top: calc(-1 * var(--space-sm));
  }
}

.arrival {
  display: grid;
  align-content: start;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-raised);

  .figure {
    display: block;
  }

  > span {
    font-size: var(--font-small);
  }
}

.estimates {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(7.5rem, 100%), 1fr));
  gap: var(--space-sm);

  /* Keeps "12:30 PM" on one line in each of two columns. */
  @media (max-width: 23rem) {
    .arrival {
      padding-inline: var(--space-sm);
    }

    .figure {
      font-size: var(--font-title);
    }
  }

  > :first-child {
    background: var(--color-companion);
    color: var(--color-onCompanion);
  }
}

.offline-banner {
  justify-content: center;
  padding: var(--space-sm);
  border-radius: var(--radius-control);
  background: var(--color-screenRaised);
  font-weight: 700;
}

.rider-dot {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 3px solid var(--color-card);
  background: var(--color-textMuted);
  color: var(--color-card);
  box-shadow: 0 1px 4px rgb(0 0 0 / 45%);

  .icon {
    width: 18px;
    height: 18px;
  }

  &[data-current='true'] {
    background: var(--color-success);
    outline: 6px solid color-mix(in srgb, var(--metric-speed) 35%, transparent);
  }
}

.ride-columns {
  --map-height: clamp(260px, 80vw, 380px);
}

@media (min-width: 56rem) {
  .columns.ride-columns {
    align-items: stretch;

    .stack > :last-child {
      flex: 1;
      justify-content: center;
    }

    > :nth-child(3):last-child {
      grid-column: 1 / -1;
    }
  }
}
