*,
::before,
::after {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  /* The typeface's own spaces are narrow. */
  word-spacing: 0.06em;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--canvas);
  color: var(--ink);
  font:
    500 0.9375rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}
main {
  flex: 1;
}
h1 {
  font-size: clamp(1.5rem, 1.2rem + 1.4vw, 2.125rem);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.015em;
}
h2,
h3 {
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.375;
}
ol,
ul,
fieldset,
legend {
  padding: 0;
  border: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
a:not([class]) {
  color: var(--accent-ink);
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 0.2em;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  vertical-align: -0.27em;
}
.muted {
  color: var(--ink-muted);
}
.caption {
  color: var(--ink-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}
.overline {
  color: var(--ink-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.typed {
  white-space: pre-wrap;
}
.name {
  font-weight: 700;
}
a.name:hover {
  text-decoration: underline;
}
.unseen,
.skip:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.prose > * + * {
  margin-top: 12px;
}
.prose h2 {
  margin-top: 32px;
  font-size: 1.125rem;
}
.prose h2:first-child {
  margin-top: 0;
}
.prose ul {
  padding-left: 1.25em;
  list-style: disc;
}
.prose li + li {
  margin-top: 8px;
}
.prose ::marker {
  color: var(--accent);
}
@media (prefers-reduced-motion: no-preference) {
  a,
  button,
  .row {
    transition: 150ms;
    transition-property: background-color, border-color, box-shadow, filter;
  }
}
.caption.positive {
  color: var(--positive);
  font-weight: 700;
}
.headline {
  font-size: 1.125rem;
  font-weight: 800;
}
.bio {
  max-width: 42rem;
}
