/* What the operating system draws: alerts, sheets, picker wheels and the notification tray. */
.system {
  --surface: light-dark(#f7f7f9, #2c2c2e);
  --separator: 1px solid light-dark(#d8d8dc, #48484a);
  padding: 0;
  border: 0;
  color: light-dark(#1c1c1c, #fff);
  font: 14px/19px Inter-Regular;
  overflow-wrap: anywhere;

  &::backdrop {
    background: #0006;
  }
  h2 {
    margin: 0;
    font: 16px/22px Inter-SemiBold;
    text-align: center;
  }
  button {
    min-height: 44px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: light-dark(#0761e0, #5aa7ff);
    font: 16px/20px Inter-Regular;
    cursor: pointer;
    outline: none;
    &:active {
      opacity: 0.6;
    }
    &:focus-visible {
      text-decoration: underline;
    }
    &.default {
      font-family: Inter-SemiBold;
    }
    &.destructive {
      color: light-dark(#d2281e, #ff7a70);
    }
  }
}

.system-alert {
  width: 280px;
  padding-top: 20px;
  border-radius: 14px;
  background: var(--surface);
  text-align: center;
  h2,
  p {
    margin: 0 16px 4px;
    white-space: pre-line;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
  }
  footer {
    display: flex;
    margin-top: 16px;
    border-top: var(--separator);
  }
  button {
    flex: 1;
    padding: 8px;
  }
  button + button {
    border-left: var(--separator);
  }
}

.system-sheet {
  width: 100%;
  max-width: none;
  max-height: none;
  margin-bottom: 0;
  border-radius: 14px 14px 0 0;
  background: var(--surface);
  header {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    height: 52px;
    border-bottom: var(--separator);
  }
  header button {
    justify-self: start;
    white-space: nowrap;
  }
  header .default {
    justify-self: end;
  }
  iframe {
    display: block;
    width: 100%;
    height: calc(100vh - 108px);
    border: 0;
  }
}

.wheels {
  display: flex;
  justify-content: center;
  margin: 8px 16px 34px;
  background: linear-gradient(#8882 0 0) center / 100% 44px no-repeat;
  [role='listbox'] {
    height: 44px;
    padding: 88px 0;
    overflow-y: auto;
    scroll-snap-type: y mandatory;
    mask-image: linear-gradient(transparent, #000 45% 55%, transparent);
  }
  [role='option'] {
    display: block;
    width: 100%;
    color: inherit;
    font-size: 19px;
    white-space: nowrap;
    scroll-snap-align: center;
  }
}

.system-tray {
  position: fixed;
  inset: 0 8px auto;
  max-height: 100%;
  overflow-y: auto;
  pointer-events: none;
  .framed & {
    top: 16px;
  }
  summary,
  button {
    background: var(--surface) url('/favicon.svg') no-repeat;
    color: inherit;
    font: inherit;
    pointer-events: auto;
  }
  summary {
    display: block;
    width: fit-content;
    margin-left: 56px;
    padding: 0 8px 0 24px;
    border-radius: 10px;
    background-position: 6px;
    background-size: 13px;
    cursor: pointer;
  }
  button {
    width: 100%;
    margin-top: 8px;
    padding: 12px 16px 12px 60px;
    border: var(--separator);
    border-radius: 20px;
    background-position: 12px;
    background-size: 36px;
    text-align: left;
  }
  strong {
    display: block;
    font: 14px/19px Inter-SemiBold;
  }
}
