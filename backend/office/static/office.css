:root {
  color-scheme: light dark;
  scroll-padding-bottom: 96px; /* clear of a pinned Save button */
  --brand: light-dark(#0f766e, #c2410c);
  --lip: light-dark(#0a524d, #9a3412);
  --wash: light-dark(#e5f5ea, #3d1505);
  --brand-text: light-dark(#0f766e, #fb923c);
  --page: light-dark(#f5f2ee, #0a0a0a);
  --inset: light-dark(#ede9e3, #1f1f1f);
  --card: light-dark(#ffffff, #161616);
  --text: light-dark(#111827, #f5f5f5);
  --support: light-dark(#565e6c, #a3a3a3);
  --divider: light-dark(#e5e7eb, #2a2a2a);
  --outline: light-dark(#767f91, #737373);
  --bad: light-dark(#b91c1c, #fca5a5);
  --tone: var(--support);
  --tone-fill: var(--inset);
}
.good {
  --tone: light-dark(#166534, #86efac);
  --tone-fill: light-dark(#d1fae5, #052e16);
}
.caution {
  --tone: light-dark(#92400e, #fcd34d);
  --tone-fill: light-dark(#fef3c7, #451a03);
}
.bad {
  --tone: var(--bad);
  --tone-fill: light-dark(#fee2e2, #450a0a);
}
.progress {
  --tone: light-dark(#1d4ed8, #93c5fd);
  --tone-fill: light-dark(#dbeafe, #172554);
}
.moving {
  --tone: light-dark(#6d28d9, #c4b5fd);
  --tone-fill: light-dark(#ede9fe, #2e1065);
}

* {
  box-sizing: border-box;
}
[hidden],
.row:not(:has(*)),
.pictures:not(:has(*)),
.timeline:not(:has(*)) {
  display: none !important;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    500 14px/1.5 'Montserrat Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
dl,
dd,
ol,
ul,
figure {
  margin: 0;
}
h1 {
  font-size: 22px;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 16px;
}
h3 {
  font-size: 14px;
}
a {
  color: var(--brand-text);
  font-weight: 600;
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 3px solid var(--brand-text);
  outline-offset: 2px;
}
small,
.support {
  color: var(--support);
  font-size: 12px;
}
small {
  display: block;
  font-weight: 500;
}
.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.unseen {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  height: 1px;
  overflow: hidden;
  white-space: nowrap;
}

/* The band */
.band {
  background: var(--brand);
  color: #fff;
  border-radius: 0 0 28px 28px;
  box-shadow: 0 8px 14px color-mix(in srgb, var(--brand) 28%, transparent);
}
.band > div,
main {
  max-width: 1180px;
  margin: 0 auto;
  padding: 16px;
}
.band > div {
  display: grid;
  gap: 8px;
}
.band strong {
  font-size: 18px;
  font-weight: 700;
}
.band :focus-visible {
  outline-color: #fff;
}
.band nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.band nav a,
.band button {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: none;
  box-shadow: none;
  color: #fff;
  font-size: 14px;
  text-decoration: none;
}
.band nav a:hover,
.band nav a[aria-current],
.band button {
  background: rgb(0 0 0 / 18%);
}
.waiting {
  min-width: 22px;
  padding: 1px 6px;
  border-radius: 11px;
  background: #f97316;
  color: #111827;
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}

/* Arrangement */
main,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
main {
  padding-block: 24px 48px;
}
main.narrow {
  max-width: 440px;
}
.card {
  padding: 24px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 5px 12px rgb(0 0 0 / 10%);
}
.card:has(> .scroll:only-child) {
  padding-block: 8px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.row.apart {
  justify-content: space-between;
}
.row.ends {
  align-items: end;
}
.row > .grow {
  flex: 1 1 220px;
}
.afloat {
  position: sticky;
  bottom: 16px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
  gap: 16px;
  align-items: start;
}
@media screen and (max-width: 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .card {
    padding: 16px;
  }
}
