.row {
  --size: clamp(48px, 6vw, 56px);
  position: relative;
  display: flex;
  align-items: center;
  gap: clamp(12px, 1.5vw, 16px);
  padding: 12px clamp(12px, 1.5vw, 16px);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--shadow);
}
.row:has(a):hover {
  box-shadow: 0 0 0 1.5px var(--accent);
}
.row-logo {
  position: relative;
  flex: none;
}
.rank {
  position: absolute;
  top: -8px;
  left: -8px;
  min-width: 24px;
  padding-inline: 4px;
  border: 2px solid var(--card);
  border-radius: 12px;
  background: var(--raised);
  color: var(--on-chrome);
  font-size: 11px;
  font-weight: 800;
  line-height: 20px;
  text-align: center;
  white-space: nowrap;
}
.rank.podium {
  background: var(--accent);
  color: var(--on-accent);
}
.row-title {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
}

/* The name's link covers the row; the vote link stands above it. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.row-tagline {
  color: var(--ink-muted);
  font-size: 0.875rem;
  line-height: 1.35;
}

/* Chips that don't fit wrap onto a second line, which is out of sight. */
.row-facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 6px;
  height: 1.375rem;
  margin-top: 6px;
  overflow: hidden;
  line-height: 1.125rem;
  white-space: nowrap;
}
.row-facts .caption {
  margin-right: 2px;
  line-height: 1.375rem;
}
.row-chips {
  display: contents;
}
.vote {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  min-width: 52px;
  min-height: 58px;
  padding-inline: 8px;
  border: 1px solid var(--line);
  border-radius: var(--control-radius);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}
.vote .icon {
  font-size: 1.125rem;
}
a.vote:hover {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.day-nav {
  display: flex;
  align-items: center;
  gap: 8px;
}
.day-nav h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
.badge {
  display: block;
  max-width: 100%;
  height: auto;
}
.row-state {
  margin-top: 6px;
  row-gap: 2px;
}
