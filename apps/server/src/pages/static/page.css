:root {
  --page: #fafffe;
  --heading: #14532d;
  --body: #4b5563;
  --primary: #15803d;
  --deep: #0f3d24;
  --card-border: #bbf7d0;
  --input-border: #16a34a;
  --tint: #e0fbea;
}

* {
  box-sizing: border-box;
}

body {
  min-height: 100vh;
  margin: 0;
  color: var(--body);
  font:
    0.9375rem/1.5 -apple-system,
    Inter,
    system-ui,
    'Noto Sans CJK SC',
    sans-serif;
  background:
    radial-gradient(circle at calc(100% - 40px) 60px, var(--tint) 110px, transparent 111px),
    radial-gradient(circle at -15px 80%, #e9fdf1 85px, transparent 86px), var(--page);
}

main {
  max-width: 480px;
  margin: 0 auto;
  padding: max(32px, 7vh) 20px 32px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--heading);
  font-size: 1.375rem;
  font-weight: 800;
}

h1 {
  margin: 36px 0 4px;
  color: var(--heading);
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}

p {
  margin: 0 0 20px;
}

@media (max-height: 480px) {
  main {
    padding-top: 12px;
  }

  h1 {
    margin-top: 12px;
  }
}

label {
  display: block;
  margin: 20px 0 8px;
  color: var(--heading);
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  color: #111827;
  font: inherit;
  font-size: 1.0625rem;
  background: #fff;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  margin: 28px 0 20px;
  border: 0;
  border-radius: 999px;
  color: #fff;
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
  background: var(--primary);
  box-shadow: 0 6px 14px rgb(21 128 61 / 25%);
  cursor: pointer;
}

.button:active {
  background: var(--deep);
}

.card {
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: #fff;
}

.error {
  padding: 12px 16px;
  border: 1px solid #fecaca;
  border-radius: 14px;
  color: #991b1b;
  background: #fef2f2;
}

.caption {
  font-size: 0.8125rem;
  text-align: center;
}

.notice {
  padding: 12px 16px;
  border: 1px solid #bfdbfe;
  border-radius: 14px;
  color: #1e40af;
  background: #eff6ff;
}

.meeting-number {
  text-align: center;
}

.meeting-number strong {
  display: block;
  color: var(--heading);
  font-size: 1.75rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

.account {
  overflow-wrap: anywhere;
}

.account strong {
  display: block;
  color: var(--heading);
  font-size: 1.0625rem;
}

.field-note {
  margin: 8px 0 0;
  font-size: 0.8125rem;
}

.field-note.invalid {
  color: #b91c1c;
  font-weight: 600;
}

input:has(+ .invalid) {
  border-color: #dc2626;
  outline-color: #dc2626;
  outline-offset: -1px;
}
