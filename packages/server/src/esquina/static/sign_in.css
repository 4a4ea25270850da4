/* The sign-in forms and their street corner illustration. */
label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:focus-visible {
  outline-offset: -1px;
}
input::placeholder {
  color: var(--text-muted);
}
input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
input.code {
  min-height: 64px;
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}
.error,
.success {
  margin-top: 8px;
  font-size: 0.875rem;
}
.error {
  color: var(--danger);
}
.success {
  color: var(--success);
}

button {
  cursor: pointer;
}
.secondary-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: 8px;
}
.secondary-actions button {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
}
button[aria-busy='true']::before {
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}
@media (prefers-reduced-motion: no-preference) {
  button[aria-busy='true']::before {
    animation: spin 0.8s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.illustration {
  display: block;
  width: 100%;
  margin-top: 12px;
  border-radius: 16px;
  background: var(--map-land);
  fill: none;
}
/* On a short screen, the form needs the space above the keyboard. */
@media (max-height: 600px) {
  .illustration {
    display: none;
  }
}
.park {
  fill: var(--map-park);
}
.street {
  stroke: var(--map-street);
}
.route,
.corner {
  stroke: var(--primary-fill);
  stroke-width: 5;
}
.corner {
  fill: var(--on-primary);
}
.pole {
  stroke: var(--text-muted);
  stroke-width: 4;
}
.sign {
  fill: var(--street-sign);
}
.sign .outline {
  stroke: var(--on-primary);
}
.sign text {
  fill: var(--on-primary);
  font-size: 15px;
  font-weight: 700;
  text-anchor: middle;
}
