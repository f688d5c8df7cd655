.field {
  display: grid;
  align-content: start;
  gap: 6px;
}
.label {
  font-size: 0.875rem;
  font-weight: 700;
}
legend.label {
  margin-bottom: 6px;
}
.input {
  width: 100%;
  min-height: var(--target);
  padding: 9px 12px;
  border: 1px solid var(--field-line);
  border-radius: var(--control-radius);
  background: var(--card);
  font-size: 1rem;
  resize: vertical;
  scroll-margin-top: 48px;
}
.input::placeholder {
  color: var(--ink-muted);
}
.input:focus-visible {
  outline-offset: -1px;
}
.input[aria-invalid] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.input.code {
  border-color: var(--line);
  background: var(--canvas);
  font:
    0.75rem/1.5 ui-monospace,
    monospace;
  text-overflow: ellipsis;
}
select.input {
  padding-right: 40px;
  background:
    conic-gradient(from -45deg at bottom, currentColor 90deg, transparent 0)
      right 16px center / 12px 6px no-repeat,
    var(--card);
  appearance: none;
}
.problem {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 700;
}
.problem a:not([class]) {
  color: inherit;
}
.logo-field {
  --size: 64px;
  display: flex;
  align-items: center;
  gap: 16px;
}
[type='file'] {
  width: 100%;
  color: var(--ink-muted);
  font-size: 0.8125rem;
}
::file-selector-button {
  margin-right: 12px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
  padding-inline: 10px;
  border-radius: 10px;
  font-size: 0.875rem;
  line-height: 1.25;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  accent-color: var(--accent);
}
.choice:hover {
  background: var(--canvas);
}
.choice:has(:checked) {
  background: var(--accent-soft);
  font-weight: 700;
}
.choice:has(:disabled) {
  color: var(--ink-muted);
  cursor: not-allowed;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 13rem), 1fr));
  align-content: start;
  gap: 2px;
  height: 16rem;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--line);
  border-radius: var(--control-radius);
}
.choices .no-match {
  grid-column: 1 / -1;
  padding: 10px;
}
.choices:has(.choice:not([hidden])) .no-match,
.chosen:empty {
  display: none;
}
.chosen .button {
  border-color: var(--accent);
  background: var(--accent-soft);
}

/* A field with its buttons on the same line, where there is room. */
.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.inline-form .field {
  flex: 999 1 14rem;
}
.inline-form .button {
  flex-grow: 1;
}
.inline-form .input {
  order: 1;
}
.disclosure > summary {
  padding-block: 10px;
  font-weight: 700;
}
.disclosure > summary.danger {
  color: var(--danger);
}
.disclosure[open] {
  padding-bottom: 16px;
}
.card.disclosure:not([open]) {
  padding-bottom: 8px;
}
.card.disclosure {
  padding-top: 8px;
}
.chosen .button::after {
  content: '×';
  font-size: 1.125rem;
  line-height: 1;
}
.local-time {
  padding: 10px 12px;
  border-radius: var(--control-radius);
  background: var(--accent-soft);
  font-size: 0.875rem;
  font-weight: 700;
}
.local-time:empty {
  display: none;
}
.launch-form {
  display: grid;
  align-items: start;
  gap: 24px 32px;
  counter-reset: step;
}
.step {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 800;
}
.step::before {
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.875rem;
  line-height: 1.75rem;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
.form-end {
  gap: 12px;
}
.form-end .button {
  flex-grow: 1;
}
@media (min-width: 56rem) {
  .launch-form {
    grid-template-columns: 1fr 24rem;
  }
  .form-end .button {
    flex-grow: 0;
  }
}
