/* The cards of the test logins and the recorded mail. */
.section-label {
  margin: 24px 0 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}
.cards {
  display: grid;
  gap: 8px;
}
.two-columns {
  grid-template-columns: 1fr 1fr;
}
.card {
  display: grid;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-muted);
  font: inherit;
  font-size: 0.8125rem;
  text-align: left;
  text-decoration: none;
}
.card strong {
  font-size: 1rem;
}
.card[aria-busy='true']::before {
  display: none;
}
