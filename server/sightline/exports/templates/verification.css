:root {
  color-scheme: light dark;
  --background: #f4f8f9;
  --surface: #ffffff;
  --surface-muted: #eaf2f4;
  --text: #14242a;
  --text-secondary: #4c636c;
  --primary: #0b6673;
  --on-primary: #ffffff;
  --success: #17703f;
  --success-container: #e3f5ea;
  --divider: #e1ebed;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c171a;
    --surface: #152428;
    --surface-muted: #1d3036;
    --text: #e8f1f3;
    --text-secondary: #a3b8bf;
    --primary: #6ccbd9;
    --on-primary: #04262b;
    --success: #7bd7a1;
    --success-container: #143624;
    --divider: #243a40;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px 32px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.47;
  print-color-adjust: exact;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  color: var(--text-secondary);
  line-height: 1.3;
}

header svg {
  width: 48px;
  padding: 7px;
  border-radius: 14px;
  background: #0b6673;
}

header strong {
  display: block;
  color: var(--text);
  font-size: 1.0625rem;
}

h1 {
  font-size: 1.375rem;
}

h2,
h1 small {
  display: block;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h2 {
  margin: 24px 4px 8px;
  color: var(--text-secondary);
}

h3,
dd {
  font-size: inherit;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.summary {
  padding: 24px;
  border-radius: 18px;
  background: var(--primary);
  color: var(--on-primary);
}

.summary h1 {
  margin: 16px 0 4px;
  font-size: 1.75rem;
  white-space: nowrap;
}

.status {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 18px;
  background: var(--success-container);
  color: var(--success);
  font-size: 0.8125rem;
  font-weight: 600;
}

.card {
  padding: 4px 16px;
  border: 1px solid var(--divider);
  border-radius: 18px;
  background: var(--surface);
}

.card > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 12px 0;
}

.card > div + div {
  border-top: 1px solid var(--divider);
}

.card dt {
  flex: 1 1 5rem;
}

.card dt,
.card p {
  color: var(--text-secondary);
}

.checksum {
  width: 100%;
  margin-top: 4px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surface-muted);
  font-family: ui-monospace, monospace;
  font-size: 0.8125rem;
  font-weight: 400;
  overflow-wrap: anywhere;
  user-select: all;
}

.note {
  margin: 8px 4px 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
