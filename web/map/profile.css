.profile {
  height: 160px;
  color: var(--metric-elevation);

  svg {
    position: absolute;
  }

  line {
    stroke: var(--color-border);
    stroke-dasharray: 3 5;
  }

  text {
    fill: var(--color-textMuted);
    font-size: 11px;
    dominant-baseline: central;
  }
}

.profile-line {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
}

.profile-ridden {
  fill: currentColor;
  opacity: 0.4;
}

.profile-stop {
  fill: var(--color-card);
  stroke: var(--color-accent);
  stroke-width: 2;

  &[data-selected='true'] {
    fill: var(--color-companion);
  }
}

.profile-rider {
  fill: var(--color-success);
  stroke: var(--color-card);
  stroke-width: 3;
}
