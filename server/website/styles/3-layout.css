.wrap {
  width: 100%;
  max-width: 1088px;
  margin-inline: auto;
  padding-inline: clamp(12px, 4vw, 24px);
}
.wrap.narrow {
  max-width: 760px;
}
.wrap.slim {
  max-width: 480px;
}
.content {
  padding-block: 24px 56px;
}
.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}
.stack.tight {
  gap: 8px;
}
.stack.loose {
  gap: 24px;
}
.cluster,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
  column-gap: 16px;
}
.grow {
  flex: 1;
}
.columns {
  display: grid;
  align-items: start;
  gap: 24px;
}

.masthead .wrap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  padding-block: 12px 4px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  margin-right: auto;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.masthead nav {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  justify-content: space-between;
  order: 1;
  column-gap: 8px;
}
.nav-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--target);
  color: var(--ink-muted);
  font-size: clamp(0.75rem, 3.3vw, 0.875rem);
  font-weight: 700;
}
.nav-link:hover,
.nav-link[aria-current] {
  color: var(--ink);
}
.nav-link[aria-current] {
  text-decoration: underline 2px var(--accent);
  text-underline-offset: 0.6em;
}

.banner {
  padding-block: 20px 28px;
}
.banner .wrap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px 24px;
}
.banner-title {
  display: flex;
  flex: 999 1 20rem;
  align-items: center;
  gap: clamp(14px, 2vw, 20px);
}
.banner-title .picture,
.banner-title .tile {
  --size: clamp(64px, 9vw, 88px);
}
.banner-title p {
  margin-top: 4px;
}
.banner-actions {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 8px;
}
.banner-actions > * {
  flex: 1 1 auto;
}
.banner-line {
  flex-basis: 100%;
}
.standing {
  color: var(--accent-ink);
  font-size: 0.875rem;
  font-weight: 700;
}
a.standing:hover {
  text-decoration: underline;
}

.hero {
  overflow: hidden;
}
.hero .wrap {
  display: grid;
  align-items: end;
  gap: 0 32px;
}
.hero-words {
  display: grid;
  gap: 16px;
  padding-top: 20px;
}
.hero h1 {
  font-size: clamp(1.875rem, 1.1rem + 3vw, 3.25rem);
  line-height: 1.1;
  letter-spacing: -0.025em;
}
.hero em {
  color: var(--accent);
  font-style: normal;
}
.hero p {
  max-width: 34rem;
  font-size: clamp(0.9375rem, 0.85rem + 0.4vw, 1.0625rem);
}
.sunrise {
  display: block;
  width: min(100%, 176px);
  margin: 4px auto 0;
}
.sunrise .glow {
  fill: var(--accent);
  opacity: 0.06;
}
.sunrise .sun {
  fill: var(--accent);
}
.sunrise path {
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sunrise .up {
  stroke: var(--chrome);
}

.footer {
  padding-block: 20px;
  border-top: 1px solid var(--line);
}
.footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

@media (min-width: 56rem) {
  .content {
    padding-top: 32px;
  }
  .columns {
    grid-template-columns: 1fr 20rem;
    gap: 32px;
  }
  .columns.even {
    grid-template-columns: 1fr 24rem;
  }
  .sticky {
    position: sticky;
    top: 24px;
  }
  .masthead .wrap {
    padding-block: 16px;
  }
  .brand {
    margin-right: 32px;
  }
  .masthead nav {
    flex: 1;
    justify-content: start;
    order: 0;
    column-gap: 28px;
  }
  .hero .wrap {
    grid-template-columns: 1fr 28rem;
  }
  .hero-words {
    gap: 20px;
    padding-block: 24px 44px;
  }
  .hero .banner-actions {
    justify-self: start;
  }
  .sunrise {
    width: 100%;
  }
  /* A side column that stands beside two blocks, and between them when narrow. */
  .columns:has(> .beside-both) {
    grid-template-rows: auto 1fr;
    row-gap: 24px;
  }
  .beside-both {
    grid-row: span 2;
  }
}

@media not (pointer: coarse) {
  .phone-link {
    display: none;
  }
}
