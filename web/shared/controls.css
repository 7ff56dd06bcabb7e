button,
input,
select,
textarea,
::file-selector-button {
  border: 0;
  font: inherit;
}

button,
.button,
::file-selector-button {
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  border-radius: var(--radius-control);
  font-weight: 700;
  cursor: pointer;
  touch-action: manipulation;
}

:is(button, .button):active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.55;
  cursor: default;
}

.button,
::file-selector-button {
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-accent);
  color: var(--color-onAccent);
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  max-width: 100%;
  text-decoration: none;

  &[data-icon-only='true'] {
    padding: 0;
  }
  &[data-variant='main'] {
    background: var(--color-companion);
    color: var(--color-onCompanion);
  }
  &[data-variant='onScreen'] {
    background: var(--color-screenRaised);
    color: var(--color-onScreen);
  }
  &[data-variant='secondary'] {
    background: var(--color-raised);
    color: var(--color-text);
  }
  &[data-variant='text'] {
    background: none;
    color: var(--color-accent);
  }
  &[data-variant='destructive'] {
    background: var(--color-error);
    color: var(--color-onError);
  }
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.94);
  }
}

.spinner {
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;

  label {
    color: var(--color-textMuted);
    font-size: var(--font-small);
  }

  > div:empty {
    display: none;
  }
}

input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: var(--touch-size);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-textMuted);
  border-radius: var(--radius-control);
  background: var(--color-raised);
  color: var(--color-text);

  &:focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    --focus-color: var(--color-error);
    border-color: var(--color-error);
  }

  &[readonly] {
    border-color: transparent;
  }
}

textarea {
  resize: vertical;
}

.code {
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.select {
  position: relative;

  select {
    padding-right: 36px;
    text-overflow: ellipsis;
    appearance: none;
    cursor: pointer;
  }

  .icon {
    position: absolute;
    top: calc(50% - 11px);
    right: 10px;
    pointer-events: none;
  }
}

.units-switch {
  display: flex;
  flex: none;
  border-radius: var(--radius-control);
  background: var(--color-screenRaised);

  button {
    background: none;
    color: var(--color-onScreen);
  }

  [aria-pressed='true'] {
    background: var(--color-onScreen);
    color: var(--color-screen);
  }
}
