.system-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: rgb(0 0 0 / 0.4);
  color: var(--color-foreground);
  font: 15px/20px var(--system-font);
  outline: none;
  animation: system-fade-in 0.15s;

  & h2 {
    margin: 0;
    font: 17px/22px var(--system-bold-font);
  }

  & button {
    min-height: 44px;
    cursor: pointer;
    outline-offset: -2px;
  }

  & button:active {
    opacity: 0.6;
  }

  & button:disabled {
    opacity: 0.3;
    cursor: default;
  }
}

@keyframes system-fade-in {
  from {
    opacity: 0;
  }
}

.system-alert,
.system-calendar {
  box-sizing: border-box;
  max-width: calc(100% - 12px);
  max-height: calc(100% - 108px);
  overflow-y: auto;
  padding: 14px;
  border-radius: 32px;
  background: var(--system-surface);
  backdrop-filter: blur(24px);
  box-shadow:
    0 0 0 1px var(--system-outline),
    0 16px 48px rgb(0 0 0 / 0.25);
}

.system-alert {
  width: 300px;
  overflow-wrap: anywhere;

  & h2 {
    margin: 8px 10px 6px;
  }

  & p {
    margin: 0 10px 20px;
    color: var(--color-muted);
    white-space: pre-line;
  }
}

.system-actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;

  & button {
    flex: 1 0 calc(50% - 4px);
    min-width: fit-content;
    min-height: 48px;
    padding: 0 12px;
    border-radius: 24px;
    background: var(--system-fill);
    font: 16px/20px var(--system-bold-font);
  }

  & .destructive {
    color: var(--color-destructive);
  }

  & .preferred {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.system-calendar {
  width: 344px;

  & header {
    display: grid;
    grid-template-columns: 40px 40px 1fr 40px 40px;
    align-items: center;
    text-align: center;
  }

  & svg {
    width: 22px;
    margin: auto;
    fill: none;
    stroke: var(--color-primary);
    stroke-width: 2.2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
}

/* Six week rows in every month keep the arrows in one position. */
.system-calendar-days {
  display: grid;
  grid-template: 32px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;
  margin-bottom: 8px;

  & span {
    color: var(--color-muted);
    font: 12px var(--system-bold-font);
    text-transform: uppercase;
  }

  & button {
    width: 44px;
    border-radius: 50%;
    font-size: 17px;
  }

  & [aria-pressed="true"] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
