* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 16px 40px;
  background: var(--background);
  color: var(--gray-12);
  font:
    0.9375rem / 1.25rem Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.15;
  letter-spacing: -0.028em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.375rem;
  letter-spacing: -0.3px;
}
p {
  margin-top: 4px;
  color: var(--gray-10);
  font-size: 0.8125rem;
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--accent-9);
}
svg {
  display: block;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 64px;
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: -0.3px;
}
.brand svg {
  width: 24px;
}
.card {
  padding: 14px 16px;
  border: 1px solid var(--gray-5);
  border-radius: 16px;
  background: var(--card);
}
.badge {
  padding: 3px 6px;
  border-radius: 6px;
  background: var(--infoSurface);
  color: var(--info);
  font-size: 0.6875rem;
  letter-spacing: 0;
  vertical-align: 2px;
}
.summary,
.sheet {
  display: grid;
  gap: 14px 28px;
  scroll-margin-top: 4.5rem;
}
.unplaced {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--warningSurface);
}
.unplaced summary {
  color: var(--warning);
  font-weight: 600;
  cursor: pointer;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
}
dt {
  color: var(--gray-10);
  font-size: 0.75rem;
  line-height: 1rem;
}
dd {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.35;
  letter-spacing: -0.02em;
}
dd small {
  margin-left: 2px;
  color: var(--gray-10);
  font-size: 0.8125rem;
  font-weight: 400;
}

.tabs {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 6px;
  margin: -8px -16px;
  padding: 8px 16px;
  overflow-x: auto;
  background: var(--background);
}
.tabs a,
.pager a {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding: 0 8px 0 4px;
  border: 1px solid var(--gray-5);
  border-radius: 12px;
  background: var(--card);
}
.pager a {
  padding: 0 18px;
  border-radius: 22px;
  color: var(--gray-12);
  font-weight: 600;
}
.tabs a:hover,
.pager a:hover {
  border-color: var(--gray-12);
}
.tabs svg {
  width: 20px;
}
.tabs span {
  color: var(--gray-10);
  font-size: 0.75rem;
  line-height: 1rem;
}
.tabs b {
  display: block;
  color: var(--gray-12);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: -0.1px;
}
.pager {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  color: var(--gray-10);
  font-size: 0.8125rem;
}
.pager span:last-child {
  text-align: right;
}

.unavailable {
  align-items: center;
  gap: 4px;
  padding-top: 20vh;
  text-align: center;
}
.unavailable p {
  max-width: 300px;
  color: var(--gray-11);
  font-size: 0.9375rem;
}

@media (max-width: 359px) {
  .card {
    padding: 12px;
  }
  dd {
    font-size: 0.9375rem;
  }
  dt,
  dd small {
    font-size: 0.6875rem;
  }
}

@media (min-width: 700px) {
  h1 {
    font-size: 2rem;
  }
}

@media (min-width: 1000px) {
  .summary {
    grid-template-columns: 1fr 520px;
    align-items: center;
  }
  .summary dd {
    font-size: 1.375rem;
  }
  .sheet {
    grid-template: auto 1fr / 1fr 310px;
    padding: 20px;
  }
  .sheet figure {
    grid-row: 1 / 3;
  }
}

@media print {
  nav.tabs,
  nav.pager {
    display: none;
  }
  .sheet {
    break-inside: avoid;
  }
}
