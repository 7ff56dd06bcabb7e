html {
  /* Keeps a focused field, its label and its error clear of the save bar. */
  scroll-padding-block: 3rem 9rem;
}

dialog.card {
  width: min(24rem, 100% - 2 * var(--space-lg));
  margin: auto;
  padding: var(--space-xl);
  border: 1px solid var(--color-border);

  h2 {
    outline: none;
  }

  &::backdrop {
    background: var(--color-scrim);
  }
}

.card.event-link {
  --focus-color: var(--color-companion);
  flex-direction: row;
  align-items: center;
  text-decoration: none;

  &:active {
    opacity: 0.7;
  }
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
}

input[type='file'] {
  padding: var(--space-sm);
  border-style: dashed;
  /* Hides "No file chosen": the input is emptied once its file is read. */
  font-size: 0;
  cursor: pointer;

  &::file-selector-button {
    width: 100%;
    font-size: var(--font-body);
    background: none;
    color: var(--color-accent);
  }
}

.card .map {
  --map-height: clamp(240px, 70vw, 380px);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.stop-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: var(--space-sm);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-border);

  > :first-child {
    grid-column: span 2;
  }

  /* Level with the inputs, under their labels. */
  .button {
    margin-top: calc(1.3 * var(--font-small) + var(--space-xs));
  }

  @media (min-width: 26rem) {
    grid-template-columns: repeat(3, minmax(0, 1fr)) auto;
  }
}

.save-bar {
  position: sticky;
  bottom: var(--space-sm);
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--radius-tabBar);
  border: 2px solid transparent;
  background: var(--color-tabBar);
  box-shadow: 0 2px 12px rgb(0 0 0 / 35%);

  p.grow {
    flex-basis: 7rem;
    font-size: var(--font-small);
    font-weight: 700;
  }

  &[data-invalid='true'] {
    --focus-color: var(--color-accent);
    border-color: currentColor;
    background: var(--color-card);
    color: var(--color-error);
  }

  /* An open keyboard leaves no room for it. */
  @media (max-height: 28rem) {
    position: static;
  }
}

.roster-list {
  li {
    padding-block: var(--space-sm);
    border-top: 1px solid var(--color-border);
  }

  code {
    font-family: inherit;
    font-size: var(--font-heading);
    user-select: all;
  }
}
