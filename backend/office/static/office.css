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
.busy {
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

/* Controls */
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 4px 20px;
  border: 0;
  border-radius: 18px;
  background: var(--brand);
  box-shadow: 0 4px 0 var(--lip);
  color: #fff;
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  translate: 0 3px;
  box-shadow: 0 1px 0 var(--lip);
}
.quiet,
.quiet:active {
  border: 1px solid var(--outline);
  background: var(--card);
  box-shadow: none;
  color: var(--brand-text);
  font-size: 14px;
}
.quiet.bad {
  color: var(--bad);
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
label,
legend {
  font-size: 13px;
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
select {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 21px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 16px center / 5px 5px no-repeat,
    var(--card);
}
textarea {
  resize: vertical;
}
input::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--wash);
  color: var(--brand-text);
  font: inherit;
  font-weight: 600;
}
[aria-invalid='true'] {
  border: 2px solid var(--bad);
}
.error {
  color: var(--bad);
  font-size: 13px;
  font-weight: 600;
}
summary {
  padding: 11px 0;
  color: var(--brand-text);
  font-weight: 600;
  cursor: pointer;
}
progress {
  width: 100%;
  height: 16px;
  accent-color: var(--brand);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--inset);
  color: var(--text);
  font-size: 13px;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--brand);
  color: #fff;
}
.chip {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 600;
}
.notice a {
  color: inherit;
}
.empty {
  align-items: center;
  gap: 4px;
  padding: 48px 16px;
  text-align: center;
}
.figure {
  font-size: 22px;
  font-weight: 700;
  color: var(--brand-text);
}

/* Tables and lists */
.scroll {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
th:first-child,
td:first-child {
  padding-left: 0;
}
th:last-child,
td:last-child {
  padding-right: 0;
}
td {
  max-width: 420px;
}
thead th {
  color: var(--support);
  font-size: 12px;
  font-weight: 600;
}
tbody tr {
  border-top: 1px solid var(--divider);
}
tbody th {
  font-weight: 600;
}
.number {
  text-align: right;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.inputs :is(th, td) {
  padding-block: 6px;
}
.inputs input {
  min-width: 170px;
}
.inputs select {
  min-width: 84px;
}
.inputs .number input {
  width: 110px;
  min-width: 0;
  margin-left: auto;
  text-align: right;
}
.report :is(th, td):not(:last-child) {
  width: 12%;
}
.clipped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.pinned {
  position: sticky;
  bottom: 0;
  padding: 12px 0 16px;
  background: var(--card);
}
td.number .error {
  white-space: normal;
}
.unbroken {
  white-space: nowrap;
}
.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
}
.facts dt {
  color: var(--support);
}
.facts dd {
  text-align: right;
}
.totals {
  padding: 16px;
  border-radius: 16px;
  background: var(--wash);
  font-variant-numeric: tabular-nums;
}
.totals :is(dt, dd):last-of-type {
  color: var(--brand-text);
  font-size: 16px;
  font-weight: 700;
}
.timeline {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.timeline li {
  padding-left: 12px;
  border-left: 3px solid var(--brand);
}
.thumb {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--inset);
  object-fit: cover;
}
.pictured {
  display: flex;
  align-items: center;
  gap: 12px;
}
.pictures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 16px;
}
.pictures > div {
  display: grid;
  gap: 8px;
  align-content: start;
}
.pictures button {
  width: 100%;
}
.pictures img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--inset);
  object-fit: contain;
}

.on-paper {
  display: none;
}
@media print {
  :root {
    color-scheme: light;
  }
  body {
    background: none;
    font-size: 12px;
  }
  .band,
  .on-screen,
  button {
    display: none;
  }
  .on-paper {
    display: block;
  }
  main {
    padding: 0;
  }
  .card {
    padding: 0;
    box-shadow: none;
  }
  .columns {
    gap: 32px;
  }
  tr {
    break-inside: avoid;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
}
