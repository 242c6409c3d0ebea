@font-face {
  font-family: Manrope;
  font-weight: 200 800;
  font-display: swap;
  src: url('manrope.woff2') format('woff2');
}

/* The app's colours, under the names that LOOK.md gives them. */
:root {
  color-scheme: light dark;
  --brand: #74dfa2;
  --ink: #141d23;
  --on-ink: #eef3f2;
  --on-ink-muted: #b4c2c8;
  --page: #f1f4f3;
  --card: #ffffff;
  --line: #dde4e2;
  --outline: #7c8a90;
  --text: #141d23;
  --muted: #55646b;
  --good: #0b6e41;
  --danger: #b3261e;
  --danger-tint: #fce8e6;
  --warning: #8a5200;
  --warning-tint: #fff0d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d1418;
    --card: #1a252c;
    --line: #2a3740;
    --outline: #6b7c85;
    --text: #eef3f2;
    --muted: #a1b1b8;
    --good: #74dfa2;
    --danger: #ff9a90;
    --danger-tint: #3d1f1d;
    --warning: #ffc466;
    --warning-tint: #3a2c12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100svh;
  padding: 24px 16px;
  background: var(--ink);
  font:
    500 1rem/1.5 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: var(--on-ink-muted);
  text-align: center;
  text-wrap: balance;
}

.name {
  color: var(--on-ink);
  font-size: 2.125rem;
  font-weight: 800;
  line-height: 1.25;
}

main,
form,
.field {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  width: 100%;
  max-width: 28rem;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 28px;
  background: var(--page);
  color: var(--muted);
}

h1 {
  color: var(--text);
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
}

label,
strong {
  display: block;
  color: var(--text);
  font-weight: 700;
}

strong {
  word-break: break-all;
}

label,
.note,
.banner {
  font-size: 0.875rem;
}

.field {
  gap: 6px;
}

input,
.button {
  width: 100%;
  padding: 13px 18px;
  border: 1px solid transparent;
  border-radius: 28px;
  font: inherit;
}

input {
  border-color: var(--outline);
  background: var(--card);
  color: var(--text);
}

:focus-visible {
  outline: 2px solid var(--good);
  outline-offset: 2px;
}

[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

[aria-invalid] + .note {
  color: var(--danger);
}

input:focus-visible {
  outline-offset: -1px;
}

.button {
  background: var(--brand);
  color: var(--ink);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.danger {
  background: var(--danger);
  color: var(--card);
}

.button.plain {
  margin-block: -8px -12px;
  background: none;
  color: var(--good);
}

.banner {
  padding: 12px 16px;
  border-radius: 20px;
}

.banner.danger {
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 700;
}

.banner.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
