.card {
  padding: clamp(16px, 2vw, 24px);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--shadow);
}
.card.soft {
  background: var(--accent-soft);
}
.card.list {
  padding-block: 4px;
  padding-inline: 16px;
}
.list > * + * {
  border-top: 1px solid var(--line);
}
.entry {
  --size: 40px;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  padding-block: 10px;
}
.entry.top {
  align-items: start;
  padding-block: 14px;
}
.entry.wraps {
  flex-wrap: wrap;
}
.entry.wraps .grow {
  flex-basis: 10rem;
}
.entry .caption {
  display: block;
}
a.entry:hover .name {
  text-decoration: underline;
}
.count {
  flex: none;
  color: var(--ink-muted);
  font-size: 0.875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 4px 16px;
  border: 1px solid var(--line);
  border-radius: var(--control-radius);
  background: var(--card);
  color: var(--ink);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}
.button:hover {
  border-color: var(--field-line);
}
.button:active,
.vote:active {
  filter: brightness(0.92);
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.button.primary:hover {
  filter: brightness(1.06);
}
.button.danger {
  color: var(--danger);
}
.button.square {
  flex: none;
  padding: 0;
  font-size: 1.125rem;
}
.button.large {
  min-height: 3.25rem;
  padding-inline: clamp(8px, 2vw, 24px);
  font-size: 0.9375rem;
}
.button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: var(--card-radius);
  background: var(--raised);
}
.tab {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: var(--target);
  padding-inline: clamp(10px, 2vw, 20px);
  border-radius: 10px;
  color: var(--on-chrome-muted);
  font-size: 0.875rem;
  font-weight: 700;
}
.tab:hover {
  color: var(--on-chrome);
}
.tab[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: var(--chip-radius);
  background: var(--canvas);
  color: var(--ink-muted);
  font-size: 0.75rem;
  font-weight: 600;
}
.chip.accent {
  background: var(--accent-soft);
  color: var(--accent-ink);
}
.chip.positive {
  color: var(--positive);
}
.chip.danger {
  color: var(--danger);
}
.pill {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 8px;
  padding: 6px 12px;
  border-radius: 99px;
  background: var(--raised);
  font-size: 0.8125rem;
  font-weight: 700;
}
.pill::before {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--live);
  content: '';
}

.picture,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size, 48px);
  height: var(--size, 48px);
  border-radius: 25%;
  object-fit: contain;
}
.picture.round {
  border-radius: 50%;
}
.picture text {
  fill: var(--on-chrome);
  font-size: 18px;
  font-weight: 700;
}
.tile {
  background: var(--accent-soft);
  color: var(--accent-ink);
  font-size: calc(var(--size, 48px) * 0.42);
}
.chrome .tile {
  background: var(--raised);
}
.account-link {
  --size: 36px;
  padding: 4px;
  border-radius: 50%;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border: 1px solid;
  border-radius: var(--card-radius);
  background: var(--card);
  color: var(--positive);
  font-weight: 700;
}
.notice.bad {
  color: var(--danger);
}
.notice > .icon {
  margin-top: 0.125em;
}
.notice a:not([class]) {
  color: inherit;
  font-weight: 500;
}
.notice li {
  margin-top: 4px;
}

.empty {
  --size: 64px;
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 48px;
  text-align: center;
}
.empty p {
  max-width: 28rem;
}
.empty .cluster {
  justify-content: center;
}
.sheet {
  --size: 64px;
  margin-top: clamp(0px, 3vw, 32px);
  padding: clamp(20px, 5vw, 36px);
  border-radius: 24px;
  text-align: center;
}
.sheet h1 {
  font-size: 1.5rem;
}
.sheet > .tile {
  margin-inline: auto;
  background: var(--chrome);
}
.sheet .notice {
  text-align: left;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px clamp(20px, 4vw, 48px);
}
.figures div {
  display: flex;
  flex-direction: column-reverse;
}
.figures dd {
  font-size: 1.25rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}
.directory {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 17rem), 1fr));
  gap: 0 40px;
  padding-block: 8px;
}
.provider .icon {
  font-size: 1.125rem;
}
